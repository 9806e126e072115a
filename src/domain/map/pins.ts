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

/** Records that are too close together for separate markers at the current zoom. */
export interface Pin extends Coordinates {
  id: string;
  records: [PinRecord, ...PinRecord[]];
}

export interface PinCluster extends Coordinates {
  records: PinRecord[];
}

export type PinIndex = Supercluster<{ pin: Pin }>;

/** In degrees, about one meter. */
export const POSITION_RESOLUTION = 1e-5;

export function getLayer({ dealId }: RecordReference): MapLayer {
  return dealId === null ? 'contacts' : 'deals';
}

export function getPositionKey({ lat, lng }: Coordinates): string {
  return `${Math.round(lat / POSITION_RESOLUTION)},${Math.round(lng / POSITION_RESOLUTION)}`;
}

/** True when no zoom level separates `records`. */
export function isAtOnePosition(records: Pin['records']): boolean {
  const positionKey = getPositionKey(records[0]);
  return records.every((record) => getPositionKey(record) === positionKey);
}

export function arePinRecordsEqual(records: PinRecord[], otherRecords: PinRecord[]): boolean {
  return (
    records.length === otherRecords.length &&
    records.every((record, index) => {
      const other = otherRecords[index];
      return (
        record.contactId === other?.contactId &&
        record.dealId === other.dealId &&
        record.lat === other.lat &&
        record.lng === other.lng &&
        record.label === other.label &&
        record.stageId === other.stageId
      );
    })
  );
}
