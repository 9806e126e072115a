import { createContext, type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps, MarkerDrag } from '../../map';
import { fromLatLng, toLatLng } from './conversions';

/** Tracking redraws the marker's bitmap on every frame, so it runs only until SVG has drawn. */
const TRACKING_DURATION_MS = 500;

/** A marker's bitmap has the colors of the theme in which it was drawn. */
export const IsDarkContext = createContext(false);

export function NativeMarker({ onDragEnd, ...props }: MapMarkerProps): ReactNode {
  const isDark = useContext(IsDarkContext);
  // A dragged native marker stays where it was dropped; remounting returns it to `coordinates`.
  const [dragCount, setDragCount] = useState(0);

  function handleDragEnd(drag: MarkerDrag): void {
    setDragCount((count) => count + 1);
    onDragEnd?.(drag);
  }

  return (
    <RasterizedMarker
      key={`${dragCount},${isDark}`}
      {...props}
      onDragEnd={onDragEnd && handleDragEnd}
    />
  );
}

function RasterizedMarker(props: MapMarkerProps): ReactNode {
  const [isTracking, setIsTracking] = useState(true);
  // A long press lifts the marker above the finger, so a drag starts away from `coordinates`.
  const dragStart = useRef(props.coordinates);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(props.coordinates)}
      anchor={props.anchor}
      zIndex={props.zIndex}
      accessibilityLabel={props.label}
      tracksViewChanges={isTracking}
      stopPropagation
      draggable={props.onDragEnd !== undefined}
      onPress={props.onPress}
      onDragStart={({ nativeEvent }) => {
        dragStart.current = fromLatLng(nativeEvent.coordinate);
        props.onDragStart?.();
      }}
      onDragEnd={({ nativeEvent }) =>
        props.onDragEnd?.({ start: dragStart.current, end: fromLatLng(nativeEvent.coordinate) })
      }
    >
      <View collapsable={false}>{props.children}</View>
    </Marker>
  );
}
