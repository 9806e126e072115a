import { startOfMinute } from 'date-fns';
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
  contact: ContactDetails & Pick<Contact, 'id' | 'lat' | 'lng' | 'geocodePrecision'>;
  /** Null when the activity has no deal, or its deal is deleted. */
  dealTitle: string | null;
}

export interface LinkedRecord {
  entity: 'contact' | 'deal';
  id: string;
}

export interface DateCount {
  date: LocalDate;
  count: number;
}

/** True when the activity starts in a later minute than `currentTimeMs`. */
export function isPlanned({ at }: Pick<ActivityFields, 'at'>, currentTimeMs: number): boolean {
  return startOfMinute(at).getTime() > currentTimeMs;
}

/** The first line of the note, or null for an empty note. */
export function getNoteTitle({ note }: Pick<ActivityFields, 'note'>): string | null {
  return note.split('\n', 1)[0] || null;
}

/** The activity's deal, or its contact when it has no active deal. */
export function getLinkedRecord({ contactId, dealId, dealTitle }: ActivitySummary): LinkedRecord {
  return dealId !== null && dealTitle !== null
    ? { entity: 'deal', id: dealId }
    : { entity: 'contact', id: contactId };
}
