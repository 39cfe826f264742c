import { useEffect, useRef, type ReactElement } from 'react';
import {
  InteractionManager,
  Platform,
  View,
  type CellRendererProps,
  type LayoutChangeEvent,
} from 'react-native';

// Without a deadline, a list in a browser draws its next batch only when the page is idle. A scroll
// or a spinner can put that off for good, or until a screenful of rows is owed at once.
if (Platform.OS === 'web') InteractionManager.setDeadline(5);

/**
 * A browser reports a row's layout when it is resized, but not when it is moved, as by a new
 * message. The list would then guess at its rows' places, and redraw them as it scrolled.
 */
function RemeasuredCell({
  index,
  style,
  onLayout,
  onFocusCapture,
  children,
}: CellRendererProps<unknown>): ReactElement {
  const view = useRef<View>(null);
  const measuredAt = useRef(index);
  useEffect(() => {
    if (measuredAt.current === index) return;
    measuredAt.current = index;
    view.current?.measure((x, y, width, height) =>
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent),
    );
  }, [index, onLayout]);
  return (
    <View ref={view} style={style} onLayout={onLayout} {...{ onFocusCapture }}>
      {children}
    </View>
  );
}

/** Small batches keep each render short on a slow phone. */
export const LIST_PROPS = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 2,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  CellRendererComponent: Platform.select({ web: RemeasuredCell }),
} as const;
