import { type DueStatus, getDueStatus } from '@/domain/activities/followUps';
import {
  addLocalDays,
  countDaysBetween,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@/domain/dates';
import type { Instant } from '@/domain/records';

const IDLE_THRESHOLD_DAYS = 14;

export interface DealActivityDates {
  /** The earliest due date among the deal's open follow-ups. */
  nextFollowUpDue: LocalDate | null;
  /** The deal's latest activity, planned ones included, or its creation if that is later. */
  lastActivityAt: Instant;
}

export type FollowUpStatus = DueStatus | 'idle' | 'none';

export function getFollowUpStatus(deal: DealActivityDates, today: LocalDate): FollowUpStatus {
  if (deal.nextFollowUpDue !== null) {
    return getDueStatus(deal.nextFollowUpDue, today);
  }
  return deal.lastActivityAt < getIdleCutoff(today) ? 'idle' : 'none';
}

export function countIdleDays(lastActivityAt: Instant, today: LocalDate): number {
  return countDaysBetween(toLocalDate(new Date(lastActivityAt)), today);
}

/** A deal without an open follow-up is idle when its last activity precedes this instant. */
export function getIdleCutoff(today: LocalDate): Instant {
  return parseLocalDate(addLocalDays(today, 1 - IDLE_THRESHOLD_DAYS)).toISOString();
}
