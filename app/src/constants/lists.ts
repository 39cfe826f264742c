/** Small batches keep each render short on a slow phone. */
export const LIST_PROPS = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 3,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
} as const;
