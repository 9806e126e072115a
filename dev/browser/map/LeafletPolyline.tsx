import { polyline } from 'leaflet';
import { useEffect } from 'react';
import type { MapPolylineProps } from '@/services/device/map';
import { useLeafletMap } from './leafletContext';

export function LeafletPolyline({ points, color, width, isDashed }: MapPolylineProps): null {
  const map = useLeafletMap();
  useEffect(() => {
    const line = polyline(points, {
      color,
      weight: width,
      dashArray: isDashed ? '8 12' : undefined,
      interactive: false,
      smoothFactor: 0.3,
    }).addTo(map);
    return () => void line.remove();
  }, [map, points, color, width, isDashed]);
  return null;
}
