import { isFuture } from 'date-fns';
import type { Contact, ContactDetails } from '../contacts/contact';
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

/** An activity with what a list shows of its contact and its deal. */
export interface ActivitySummary extends Activity {
  contact: ContactDetails & Pick<Contact, 'id' | 'lat' | 'lng'>;
  /** Null when the activity has no deal, or its deal is deleted. */
  dealTitle: string | null;
}

export function isPlanned({ at }: Pick<ActivityFields, 'at'>): boolean {
  return isFuture(at);
}
