import { millisecondsInDay } from 'date-fns/constants';
import type { Instant } from './records';

const RETENTION_DAYS = 30;

/** A record that was deleted before this instant can no longer be restored. */
export function getRetentionCutoff(currentTime: number): Instant {
  return new Date(currentTime - RETENTION_DAYS * millisecondsInDay).toISOString();
}

export function countRemainingDays(deletedAt: Instant, cutoff: Instant): number {
  return Math.min(
    RETENTION_DAYS,
    Math.ceil((Date.parse(deletedAt) - Date.parse(cutoff)) / millisecondsInDay),
  );
}
