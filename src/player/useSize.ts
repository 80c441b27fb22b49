import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './layout';

/** A view's size, null until it has been laid out, and its `onLayout`. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      setSize({ width: layout.width, height: layout.height });
    },
    [],
  );
  return [size, onLayout];
}
