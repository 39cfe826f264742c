import { useDeferredValue } from 'react';

/**
 * False for the first render only. What it guards is drawn in short slices, so that opening a
 * screen or a sheet never blocks a tap.
 */
export function useDeferredMount(): boolean {
  return useDeferredValue(true, false);
}
