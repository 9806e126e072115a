import { type ReactNode, useEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHELL_GAP, TAB_BAR_HEIGHT } from '@/constants/layout';
import { TOUCH_TARGET } from '@/constants/theme';
import { useAdapters } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { fitRegion, WORLD_REGION } from '@/domain/geo/region';
import { useLayout } from '@/hooks/useLayout';
import { useStoredViewport } from '@/hooks/useMapCamera';
import { useUserLocation } from '@/hooks/useUserLocation';
import type { MapHandle, MapViewProps } from '@/services/device/map';

const MIN_FIT_DELTA = 0.02;

interface Props extends Pick<MapViewProps, 'children' | 'onPress'> {
  /** The camera follows their bounds. Without any, it shows the Map screen's region. */
  points: Coordinates[];
  /** An `ActionBar` for the bottom edge. */
  bar?: ReactNode;
}

export function RouteMap({ points, bar, children, onPress }: Props): ReactNode {
  const theme = useTheme();
  const { MapView } = useAdapters().map;
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const userLocation = useUserLocation();
  const [mapViewport] = useStoredViewport();
  const [map, attachMap] = useState<MapHandle | null>(null);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  const region =
    points.length > 0 ? fitRegion(points, MIN_FIT_DELTA) : (mapViewport ?? WORLD_REGION);
  const { lat, lng, latDelta, lngDelta } = region;
  useEffect(() => {
    // A covered screen has no size to fit the region into.
    if (frame && frame.width > 0) {
      map?.showRegion({ lat, lng, latDelta, lngDelta });
    }
  }, [map, frame, lat, lng, latDelta, lngDelta]);

  const padding = {
    top: (isPhone ? insets.top : 0) + SHELL_GAP + TOUCH_TARGET,
    right: 0,
    bottom: bar ? TAB_BAR_HEIGHT + SHELL_GAP : 0,
  };
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <MapView
        ref={attachMap}
        initialRegion={region}
        theme={theme}
        padding={padding}
        userLocation={userLocation}
        onPress={onPress}
      >
        {children}
      </MapView>
      <View style={styles.bar}>{bar}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SHELL_GAP,
    right: SHELL_GAP,
    bottom: SHELL_GAP,
    pointerEvents: 'box-none',
  },
});
