import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '@/engine/geometry/rect';

/** A view's size, 0×0 until its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A hidden view keeps its last size.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return [size, handleLayout];
}
