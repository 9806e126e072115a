import type Supercluster from 'supercluster';
import type { Coordinates } from '../geo/coordinates';

export const MAP_LAYERS = ['contacts', 'deals'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

/** A record that the map shows. */
export interface PinRecord extends Coordinates {
  contactId: string;
  label: string;
  /** Determines the color. Null for a contact without an open deal. */
  stageId: string | null;
}

/** All records at one position. No zoom level separates them, so they share one marker. */
export interface Pin extends Coordinates {
  id: string;
  records: [PinRecord, ...PinRecord[]];
}

export interface PinCluster extends Coordinates {
  pins: Pin[];
}

/** Five decimals of a degree are about one meter. */
const POSITION_PRECISION = 1e5;

export function groupRecordsByPosition(records: PinRecord[]): Pin[] {
  const pinsById = new Map<string, Pin>();
  for (const record of records) {
    const { lat, lng } = record;
    const id = `${Math.round(lat * POSITION_PRECISION)},${Math.round(lng * POSITION_PRECISION)}`;
    const pin = pinsById.get(id);
    if (pin) {
      pin.records.push(record);
    } else {
      pinsById.set(id, { id, lat, lng, records: [record] });
    }
  }
  return [...pinsById.values()];
}

export function readCluster(
  index: Supercluster<{ pin: Pin }>,
  feature: Supercluster.ClusterFeature<object>,
): PinCluster {
  const [lng = 0, lat = 0] = feature.geometry.coordinates;
  const leaves = index.getLeaves(feature.properties.cluster_id, Infinity);
  return { lat, lng, pins: leaves.map((leaf) => leaf.properties.pin) };
}
