import {
  createContext,
  type ReactNode,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { type LatLng, PROVIDER_GOOGLE } from 'react-native-maps';
import type Supercluster from 'supercluster';
import type { Pin, PinIndex } from '@/domain/map/pins';
import { renderClusterFeature } from '../../IndexedCluster';
import { CLUSTER_RADIUS, type MapHandle, type MapViewProps, MAX_CLUSTER_ZOOM } from '../../map';
import { fromLatLng, fromNativeRegion, toLatLng, toNativeRegion } from './conversions';
import { buildGoogleMapStyle } from './googleMapStyle';
import { createMapHandle } from './mapHandle';
import { IsDarkContext } from './NativeMarker';
import { useStablePinOrder } from './pinOrder';

const NO_PINS: Pin[] = [];

// The clustering library rebuilds its index whenever its children change, so the unclustered
// overlays reach it through context.
const OverlayContext = createContext<ReactNode>(null);

function Overlays(): ReactNode {
  return useContext(OverlayContext);
}

interface ClusteredPinProps extends Pick<MapViewProps, 'renderPin'> {
  pin: Pin;
  /** The library clusters every child that has this prop. */
  coordinate: LatLng;
}

function ClusteredPin({ pin, renderPin }: ClusteredPinProps): ReactNode {
  return renderPin?.(pin);
}

export function NativeMapView({
  ref,
  pins = NO_PINS,
  renderPin,
  theme,
  ...props
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView | null>(null);
  const indexRef = useRef<PinIndex | null>(null);
  const [isReady, setIsReady] = useState(false);

  // The native map ignores camera commands until it is ready, so the handle is null until then.
  useImperativeHandle<MapHandle | null, MapHandle | null>(
    ref,
    () => (isReady && mapRef.current ? createMapHandle(mapRef.current) : null),
    [isReady],
  );

  const mapStyle = useMemo(() => buildGoogleMapStyle(theme), [theme]);
  const orderedPins = useStablePinOrder(pins);
  const mapChildren = useMemo(
    () => [
      ...orderedPins.map((pin) => (
        <ClusteredPin key={pin.id} pin={pin} coordinate={toLatLng(pin)} renderPin={renderPin} />
      )),
      <Overlays key="overlays" />,
    ],
    [orderedPins, renderPin],
  );

  return (
    <OverlayContext value={props.children}>
      <IsDarkContext value={theme.isDark}>
        <ClusteredMapView
          provider={PROVIDER_GOOGLE}
          style={StyleSheet.absoluteFill}
          // The library's types declare a ref object, but it passes the MapView instance.
          mapRef={(map) => (mapRef.current = map as unknown as MapView | null)}
          superClusterRef={indexRef}
          initialRegion={toNativeRegion(props.initialRegion)}
          customMapStyle={mapStyle}
          userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
          mapPadding={{ ...props.padding, left: 0 }}
          paddingAdjustmentBehavior="never"
          radius={CLUSTER_RADIUS}
          maxZoom={MAX_CLUSTER_ZOOM}
          animationEnabled={false}
          spiralEnabled={false}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          zoomControlEnabled={false}
          moveOnMarkerPress={false}
          showsMyLocationButton={false}
          showsUserLocation={Boolean(props.userLocation)}
          renderCluster={(feature: Supercluster.ClusterFeature<object>) =>
            indexRef.current && renderClusterFeature(feature, indexRef.current, props.renderCluster)
          }
          onMapReady={() => setIsReady(true)}
          onRegionChangeComplete={(region) => props.onRegionChange?.(fromNativeRegion(region))}
          onPress={({ nativeEvent }) => {
            if (nativeEvent.action !== 'marker-press') {
              props.onPress?.(fromLatLng(nativeEvent.coordinate));
            }
          }}
        >
          {mapChildren}
        </ClusteredMapView>
      </IsDarkContext>
    </OverlayContext>
  );
}
