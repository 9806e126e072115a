import type { Activity } from '../activities/activity';
import type { Contact, ContactName } from '../contacts/contact';
import { toLocalDate, toLocalTime } from '../dates';
import type { Deal } from '../deals/deal';
import { joinList } from '../fileImport/cellLists';
import type { CsvColumns } from './csvFormat';

export type ContactReference = ContactName & Pick<Contact, 'emails'>;

export interface ContactRow {
  contact: Contact;
  tagNames: string[];
  ownerEmail?: string;
}

export interface DealRow {
  deal: Deal;
  contact: ContactReference;
  stageName: string;
  tagNames: string[];
  ownerEmail?: string;
}

export interface ActivityRow {
  activity: Activity;
  contact: ContactReference;
  dealTitle?: string;
  authorEmail?: string;
}

// The headers are English in every language, because other tools map columns by these names.
const CONTACT_REFERENCE_COLUMNS: CsvColumns<{ contact: ContactReference }> = {
  'First name': ({ contact }) => contact.firstName,
  'Last name': ({ contact }) => contact.lastName,
  Company: ({ contact }) => contact.company,
  'E-mail': ({ contact }) => joinList(contact.emails),
};

export const CONTACT_COLUMNS: CsvColumns<ContactRow> = {
  ...CONTACT_REFERENCE_COLUMNS,
  Phone: ({ contact }) => joinList(contact.phones),
  Street: ({ contact }) => contact.address?.line1,
  'Street 2': ({ contact }) => contact.address?.line2,
  City: ({ contact }) => contact.address?.city,
  'Postal code': ({ contact }) => contact.address?.postalCode,
  Region: ({ contact }) => contact.address?.region,
  Country: ({ contact }) => contact.address?.countryCode,
  Latitude: ({ contact }) => contact.lat,
  Longitude: ({ contact }) => contact.lng,
  Tags: ({ tagNames }) => joinList(tagNames),
  Owner: ({ ownerEmail }) => ownerEmail,
  'Weeks between visits': ({ contact }) => contact.visitIntervalWeeks,
};

export const DEAL_COLUMNS: CsvColumns<DealRow> = {
  'Deal title': ({ deal }) => deal.title,
  Value: ({ deal }) => deal.value,
  Currency: ({ deal }) => deal.currency,
  Stage: ({ stageName }) => stageName,
  Status: ({ deal }) => deal.status,
  Probability: ({ deal }) => deal.probability,
  'Expected close': ({ deal }) => deal.expectedClose,
  'Closed at': ({ deal }) => deal.closedAt,
  'Lost reason': ({ deal }) => deal.lostReason,
  ...CONTACT_REFERENCE_COLUMNS,
  Tags: ({ tagNames }) => joinList(tagNames),
  Owner: ({ ownerEmail }) => ownerEmail,
};

export const ACTIVITY_COLUMNS: CsvColumns<ActivityRow> = {
  Date: ({ activity }) => toLocalDate(new Date(activity.at)),
  Time: ({ activity }) => toLocalTime(new Date(activity.at)),
  Type: ({ activity }) => activity.type,
  ...CONTACT_REFERENCE_COLUMNS,
  Deal: ({ dealTitle }) => dealTitle,
  Note: ({ activity }) => activity.note,
  'Follow-up due': ({ activity }) => activity.followUpDue,
  'Follow-up done': ({ activity }) => activity.followUpDue && String(activity.followUpDone),
  Author: ({ authorEmail }) => authorEmail,
};
