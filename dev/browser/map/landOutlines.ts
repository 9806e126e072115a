import { type LatLng, latLng, type LatLngBounds, latLngBounds } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export interface LandOutline {
  points: LatLng[];
  bounds: LatLngBounds;
}

const UNITED_STATES_ID = '840';

const usAtlas: Topology = require('us-atlas/states-10m.json');
const worldAtlas: Topology = require('world-atlas/countries-50m.json');

function readOutlines(atlas: Topology, layerName: string): LandOutline[] {
  return feature(atlas, atlas.objects[layerName] as GeometryCollection)
    .features.filter(({ id }) => id !== UNITED_STATES_ID)
    .flatMap(({ geometry }) => {
      if (geometry.type === 'MultiPolygon') {
        return geometry.coordinates;
      }
      return geometry.type === 'Polygon' ? [geometry.coordinates] : [];
    })
    .map(([outerRing = []]) => unwrapRing(outerRing))
    .map((points) => ({ points, bounds: latLngBounds(points) }));
}

/** Continues a ring past the antimeridian, where it would otherwise cross the whole map. */
function unwrapRing(ring: number[][]): LatLng[] {
  const crossesAntimeridian =
    ring.some(([lng = 0]) => lng > 170) && ring.some(([lng = 0]) => lng < -170);
  return ring.map(([lng = 0, lat = 0]) =>
    latLng(lat, crossesAntimeridian && lng < 0 ? lng + 360 : lng),
  );
}

export const LAND_OUTLINES = [
  ...readOutlines(worldAtlas, 'countries'),
  ...readOutlines(usAtlas, 'states'),
];
