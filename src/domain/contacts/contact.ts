import type { RecordMetadata } from '../records';
import type { Address } from './address';
import type { ContactPosition } from './position';

export const MAX_PHONE_COUNT = 20;
export const MAX_EMAIL_COUNT = 20;

export interface ContactName {
  firstName: string;
  lastName: string;
  company: string | null;
}

/** The fields that a user types or imports. */
export interface ContactDetails extends ContactName {
  address: Address | null;
  phones: string[];
  emails: string[];
}

export interface ContactFields extends ContactDetails, ContactPosition {
  tagIds: string[];
  ownerId: string;
  /** Null for a contact without regular visits. */
  visitIntervalWeeks: number | null;
}

export type Contact = ContactFields & RecordMetadata;
