import { divIcon, marker as createMarker } from 'leaflet';
import { type PointerEvent, type ReactNode, useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '@/services/device/map';
import { useLeafletMap } from './leafletContext';

const LONG_PRESS_MS = 400;

/** Renders the app's marker, and starts a drag on a long press as the native map does. */
export function LeafletMarker({
  coordinates: { lat, lng },
  anchor,
  zIndex = 0,
  ...props
}: MapMarkerProps): ReactNode {
  const map = useLeafletMap();
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    createMarker([lat, lng], {
      icon: divIcon({ html: container, className: '', iconSize: [0, 0] }),
      keyboard: false,
    }),
  );
  const isDragging = useRef(false);

  useEffect(() => {
    marker
      .setLatLng([lat, lng])
      .setZIndexOffset(zIndex * 10_000)
      .addTo(map);
    return () => void marker.remove();
  }, [map, marker, lat, lng, zIndex]);

  function trackLongPress({ clientX, clientY }: PointerEvent): void {
    const listeners = new AbortController();
    const startPoint = map.latLngToContainerPoint([lat, lng]);
    isDragging.current = false;
    map.dragging.disable();
    const timer = setTimeout(() => {
      isDragging.current = true;
      props.onDragStart?.();
    }, LONG_PRESS_MS);

    function moveMarker(event: MouseEvent): void {
      if (isDragging.current) {
        marker.setLatLng(
          map.containerPointToLatLng(
            startPoint.add([event.clientX - clientX, event.clientY - clientY]),
          ),
        );
      }
    }

    function releaseMarker(): void {
      clearTimeout(timer);
      listeners.abort();
      map.dragging.enable();
      if (isDragging.current) {
        const end = marker.getLatLng();
        marker.setLatLng([lat, lng]);
        props.onDragEnd?.({ start: { lat, lng }, end: { lat: end.lat, lng: end.lng } });
      }
    }

    window.addEventListener('pointermove', moveMarker, { signal: listeners.signal });
    window.addEventListener('pointerup', releaseMarker, { signal: listeners.signal });
  }

  return createPortal(
    <div
      role={props.onPress ? 'button' : 'img'}
      aria-label={props.label}
      onClick={() => !isDragging.current && props.onPress?.()}
      onPointerDown={props.onDragEnd && trackLongPress}
      style={{
        display: 'flex',
        width: 'max-content',
        transform: `translate(${-anchor.x * 100}%, ${-anchor.y * 100}%)`,
        filter: 'drop-shadow(0 1px 2px #0004)',
      }}
    >
      {props.children}
    </div>,
    container,
  );
}
