import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MapMarkerProps, MapPolylineProps, MapViewProps } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';

/** Reports each requested region back, as the native map does after its animation. */
export default class MapView extends Component<MapViewProps> {
  animateCamera = jest.fn();
  animateToRegion = jest.fn((region) =>
    this.props.onRegionChangeComplete?.(region, { isGesture: false }),
  );

  componentDidMount(): void {
    this.props.onMapReady?.();
  }

  render(): ReactNode {
    return <View {...this.props} testID="native-map" />;
  }
}

export function Marker(props: MapMarkerProps): ReactNode {
  return <View {...props} accessible role={props.onPress ? 'button' : 'img'} />;
}

export function Polyline(props: MapPolylineProps): ReactNode {
  return <View {...props} testID="native-polyline" />;
}
