import { countBy } from 'es-toolkit';
import { NO_DEAL_COLOR } from '@/constants/colors';
import type { Deal } from '../deals/deal';
import type { Stage } from '../stages/stage';
import type { PinRecord } from './pins';

/** An arc of a cluster's ring. `start` and `length` are fractions of the circle. */
export interface RingSegment {
  color: string;
  start: number;
  length: number;
}

/** Added to the share of each stage, so that one deal among hundreds of pins remains visible. */
const BASE_SEGMENT_LENGTH = 0.045;

export function getPinColor(record: PinRecord, stages: Stage[]): string {
  return stages.find((stage) => stage.id === record.stageId)?.color ?? NO_DEAL_COLOR;
}

/** Returns one segment per pin color, in stage order, with the contacts without a deal last. */
export function calculateStageMix(records: PinRecord[], stages: Stage[]): RingSegment[] {
  const countsByColor = countBy(records, (record) => getPinColor(record, stages));
  const orderedColors = new Set([...stages.map((stage) => stage.color), NO_DEAL_COLOR]);
  const lengthPerRecord =
    (1 - Object.keys(countsByColor).length * BASE_SEGMENT_LENGTH) / records.length;
  const segments: RingSegment[] = [];
  let start = 0;
  for (const color of orderedColors) {
    const count = countsByColor[color];
    if (count) {
      const length = BASE_SEGMENT_LENGTH + count * lengthPerRecord;
      segments.push({ color, start, length });
      start += length;
    }
  }
  return segments;
}

/** The open deal that gives a contact's pin its color. `stages` must be in pipeline order. */
export function findMostAdvancedDeal(deals: Deal[], stages: Stage[]): Deal | undefined {
  const openDeals = deals.filter((deal) => deal.status === 'open');
  return stages.flatMap(({ id }) => openDeals.find((deal) => deal.stageId === id) ?? []).at(-1);
}
