import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** Returns a view's width, initially the window's, and the `onLayout` handler that measures it. */
export function useViewWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(useWindowDimensions().width);
  // A hidden tab is laid out with width 0.
  return [width, ({ nativeEvent }): void => setWidth(nativeEvent.layout.width || width)];
}
