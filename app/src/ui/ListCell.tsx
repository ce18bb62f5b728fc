import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * In a browser a size reaches, a moment later, the handler that the cell had when it was measured. FlashList throws
 * if the list has meanwhile shrunk past that handler's row, so the size goes to the current one.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => void (latest.current = onLayout), [onLayout]);
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}
