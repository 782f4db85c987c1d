import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that gets `onLayout`. Both sizes are 0 until its first layout. */
export function useLayoutSize() {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback((event: LayoutChangeEvent) => setSize(event.nativeEvent.layout), []);
  return { width, height, onLayout };
}
