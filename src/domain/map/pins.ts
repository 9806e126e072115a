import type Supercluster from 'supercluster';
import type { Coordinates } from '../geo/coordinates';

export const MAP_LAYERS = ['contacts', 'deals'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export interface RecordReference {
  contactId: string;
  /** Null when the record is the contact itself. */
  dealId: string | null;
}

/** A contact or an open deal, as the map shows it. */
export interface PinRecord extends RecordReference, Coordinates {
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

export type PinIndex = Supercluster<{ pin: Pin }>;

/** Five decimals of a degree are about one meter. */
const POSITION_PRECISION = 1e5;

export function getLayer({ dealId }: RecordReference): MapLayer {
  return dealId === null ? 'contacts' : 'deals';
}

export function getPositionKey({ lat, lng }: Coordinates): string {
  return `${Math.round(lat * POSITION_PRECISION)},${Math.round(lng * POSITION_PRECISION)}`;
}

export function groupRecordsByPosition(records: PinRecord[]): Pin[] {
  const pinsById = new Map<string, Pin>();
  for (const record of records) {
    const id = getPositionKey(record);
    const pin = pinsById.get(id);
    if (pin) {
      pin.records.push(record);
    } else {
      pinsById.set(id, { id, lat: record.lat, lng: record.lng, records: [record] });
    }
  }
  return [...pinsById.values()];
}
