import type { LocalDate } from '../dates';
import type { Instant, RecordMetadata } from '../records';

export const ACTIVITY_TYPES = ['call', 'meeting', 'visit', 'email', 'note'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const MAX_NOTE_LENGTH = 2000;

export interface ActivityFields {
  contactId: string;
  dealId: string | null;
  type: ActivityType;
  at: Instant;
  note: string;
  followUpDue: LocalDate | null;
  followUpDone: boolean;
  authorId: string;
}

export type Activity = ActivityFields & RecordMetadata;
