import type { ActivityType } from '@/domain/activities/activity';
import type { ContactDetails } from '@/domain/contacts/contact';
import type { LocalDate } from '@/domain/dates';
import type { RecordFilter } from '@/domain/filters/recordFilter';
import type { Instant } from '@/domain/records';

export const INTENTS = [
  'logActivity',
  'planRoute',
  'filterMap',
  'moveDeal',
  'addFollowUp',
  'addTag',
  'createContact',
  'createDeal',
  'closeDeal',
] as const;

export type Intent = (typeof INTENTS)[number];

/** The record that a command applies to. With an ambiguous name, both ids are null. */
export interface Target {
  entity: 'contact' | 'deal';
  contactId: string | null;
  dealId: string | null;
  candidateIds: string[];
}

interface ActivityValues extends Target {
  activityType: ActivityType | null;
  at: Instant;
  note: string;
  followUpDue: LocalDate | null;
}

interface ValuesByIntent {
  logActivity: ActivityValues;
  addFollowUp: ActivityValues;
  moveDeal: Target & { stageId: string | null };
  closeDeal: Target & { status: 'won' | 'lost' | null; lostReason: string | null };
  /** A `tagName` without a `tagId` is a tag that does not exist yet. */
  addTag: Target & { tagId: string | null; tagName: string | null };
  createContact: ContactDetails;
  createDeal: Target & {
    title: string | null;
    value: number;
    currency: string;
    stageId: string | null;
    expectedClose: LocalDate | null;
  };
  /** Without any stop, the route consists of the planned visits on `date`. */
  planRoute: { date: LocalDate | null; contactIds: string[]; unresolvedStops: Target[] };
  filterMap: RecordFilter & { clearsFilter: boolean };
}

/** A proposed action. A null value is one that the text did not contain. */
export type Command<Name extends Intent = Intent> = {
  [Key in Name]: { intent: Key } & ValuesByIntent[Key];
}[Name];

export type ParseResult = Command | { intent: 'unknown' };
