import type { Region } from '../geo/region';
import { getPositionKey, type Pin, type PinRecord, POSITION_RESOLUTION } from './pins';

/** A narrower viewport, such as the one after a tap on a group, separates all positions. */
const MIN_GROUPING_LNG_DELTA = 0.02;

/**
 * Returns a cell size in degrees that covers at most `maxFraction` of the viewport's width. It is
 * a power of two, so it changes once per zoom level and not during a pan.
 */
export function calculateCellSize({ lngDelta }: Region, maxFraction: number): number {
  return lngDelta < MIN_GROUPING_LNG_DELTA
    ? POSITION_RESOLUTION
    : 2 ** Math.floor(Math.log2(lngDelta * maxFraction));
}

/** Returns one pin per occupied grid cell, at the position of its first record. */
export function groupRecordsByCell(records: PinRecord[], cellSize: number): Pin[] {
  const columnCount = Math.ceil(360 / cellSize) + 1;
  const pinsByCell = new Map<number, Pin>();
  for (const record of records) {
    const { lat, lng } = record;
    const cellIndex = Math.round(lat / cellSize) * columnCount + Math.round(lng / cellSize);
    const pin = pinsByCell.get(cellIndex);
    if (pin) {
      pin.records.push(record);
    } else {
      pinsByCell.set(cellIndex, { id: getPositionKey(record), lat, lng, records: [record] });
    }
  }
  return [...pinsByCell.values()];
}
