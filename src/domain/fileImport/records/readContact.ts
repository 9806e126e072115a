import type { ContactDetails } from '../../contacts/contact';
import { formatContactName } from '../../contacts/names';
import type { Coordinates } from '../../geo/coordinates';
import { isVisitInterval } from '../../visits/visitInterval';
import type { FieldValues } from '../importFields';
import type { ReportIssue } from '../importIssues';
import { splitFullName } from '../values/splitFullName';
import { readAddress } from './readAddress';
import { readCoordinates } from './readCoordinates';
import { readEmails, readPhones, readTagNames } from './readLists';
import { getText } from './readRow';

/** `Dana Reyes (dana@example.com)`. Of several associated contacts, the first is used. */
const NAME_WITH_EMAIL = /^([^(<]*)[(<]([^\s)>]+@[^\s)>]+)[)>]/;

export interface ImportedContact extends ContactDetails {
  coordinates: Coordinates | null;
  tagNames: string[];
  visitIntervalWeeks: number | null;
}

export function readContact(
  values: FieldValues,
  defaultCountryCode: string,
  reportIssue: ReportIssue,
): ImportedContact {
  const contact = readContactFields(values, defaultCountryCode, reportIssue);
  if (!formatContactName(contact)) {
    reportIssue('nameRequired');
  }
  return contact;
}

/** Like `readContact`, but the result may have no name. */
export function readContactFields(
  values: FieldValues,
  defaultCountryCode: string,
  reportIssue: ReportIssue,
): ImportedContact {
  const firstName = getText(values, 'firstName');
  const lastName = getText(values, 'lastName');
  const fullNameText = getText(values, 'fullName');
  const [, fullName = fullNameText, ...emailsInName] = NAME_WITH_EMAIL.exec(fullNameText) ?? [];
  const name = firstName || lastName ? { firstName, lastName } : splitFullName(fullName.trim());
  return {
    firstName: name.firstName,
    lastName: name.lastName,
    company: getText(values, 'company') || null,
    address: readAddress(values, defaultCountryCode, reportIssue),
    phones: readPhones(values.phone ?? [], reportIssue),
    emails: readEmails([...(values.email ?? []), ...emailsInName], reportIssue),
    coordinates: readCoordinates(values, reportIssue),
    tagNames: readTagNames(values.tags ?? [], reportIssue),
    visitIntervalWeeks: readVisitInterval(getText(values, 'visitIntervalWeeks'), reportIssue),
  };
}

/** An empty cell and 0 both mean no regular visits. */
function readVisitInterval(text: string, reportIssue: ReportIssue): number | null {
  const weekCount = Number(text.normalize('NFKC').replace(',', '.'));
  if (isVisitInterval(weekCount)) {
    return weekCount;
  }
  if (weekCount !== 0) {
    reportIssue('invalidVisitInterval', text);
  }
  return null;
}
