import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { Size } from '../ui/size';

type Measuring = {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
};

/** A view's size in whole dp, null while it has none, and the props that measure it. */
export function useSize(): [Size | null, Measuring] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  // The first layout event comes only after an empty frame has been shown.
  useLayoutEffect(() => {
    setWidth(ref.current!.offsetWidth);
    setHeight(ref.current!.offsetHeight);
  }, []);
  const onLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      setWidth(Math.round(layout.width));
      setHeight(Math.round(layout.height));
    },
    [],
  );
  return [width > 0 ? { width, height } : null, { ref, onLayout }];
}
