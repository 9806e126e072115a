import type { ContactDetails } from '../../contacts/contact';
import { formatContactName, formatPersonName } from '../../contacts/names';
import type { LocalDate } from '../../dates';
import type { DealFields, DealStatus } from '../../deals/deal';
import { CLOSED_PROBABILITIES } from '../../deals/transitions';
import { normalizeText } from '../../text';
import type { FieldValues } from '../importFields';
import type { ReportIssue } from '../importIssues';
import type { ImportContext } from '../importPreview';
import { DATE_SYNTAX, toInstant } from '../values/dateText';
import { listPossibleValues } from '../values/formatInference';
import type { DealFormats } from './dealFormats';
import { type ImportedContact, readContactFields } from './readContact';
import { readMoney } from './readMoney';
import { getText } from './readRow';
import { findStatus, resolveStageTarget } from './stageMapping';

export interface ImportedDeal extends Omit<DealFields, 'ownerId' | 'tagIds' | 'probabilityEdited'> {
  /** Empty when `contact` is to be matched or created. */
  contactId: string;
  contact: ImportedContact;
  tagNames: string[];
}

export interface DealOptions extends DealFormats, ImportContext {
  countryCode: string;
  fallbackContactId: string;
}

export function readDeal(
  values: FieldValues,
  options: DealOptions,
  reportIssue: ReportIssue,
): ImportedDeal {
  const title = getText(values, 'title');
  if (!title) {
    reportIssue('titleRequired');
  }
  const { tagNames, ...contact } = readContactFields(values, options.countryCode, reportIssue);
  const contactId = findContactId(contact, options);

  const target = resolveStageTarget(
    options.stageTargets.get(getText(values, 'stage')),
    options.stages,
  );
  const status =
    target.status === 'open' ? readStatus(getText(values, 'status'), reportIssue) : target.status;
  const expectedClose = readDate(getText(values, 'expectedClose'), options, reportIssue);
  const closedAtText = getText(values, 'closedAt');
  const closeDate = readDate(closedAtText, options, reportIssue) ?? expectedClose;
  const deal = {
    title,
    ...readMoney(values, options, reportIssue),
    stageId: target.stage.id,
    probability:
      status === 'open'
        ? (readProbability(getText(values, 'probability'), options, reportIssue) ??
          target.stage.defaultProbability)
        : CLOSED_PROBABILITIES[status],
    expectedClose,
    status,
    closedAt: status !== 'open' && closeDate ? toInstant(closedAtText, closeDate) : null,
    lostReason: status === 'lost' ? getText(values, 'lostReason') || null : null,
    tagNames,
    contactId,
    contact: { ...contact, tagNames: [] },
  };
  // Reported last, so that choosing a contact makes every row with this issue valid.
  if (!contactId && !formatContactName(contact)) {
    reportIssue('contactRequired');
  }
  return deal;
}

/** A row without a person's name refers to the stored contact with its e-mail or its company. */
function findContactId(contact: ContactDetails, options: DealOptions): string {
  if (formatPersonName(contact)) {
    return '';
  }
  const { emails, company } = contact;
  const idByEmail = emails
    .map((email) => options.contactIdsByEmail.get(email.toLowerCase()))
    .find(Boolean);
  return (
    idByEmail ??
    (company
      ? options.contactIdsByCompany.get(normalizeText(company))
      : options.fallbackContactId) ??
    ''
  );
}

function readStatus(text: string, reportIssue: ReportIssue): DealStatus {
  const status = text ? findStatus(text) : 'open';
  if (!status) {
    reportIssue('invalidStatus', text);
  }
  return status ?? 'open';
}

function readDate(
  text: string,
  { dateOrder }: DealFormats,
  reportIssue: ReportIssue,
): LocalDate | null {
  if (!text) {
    return null;
  }
  const dates = listPossibleValues(text, DATE_SYNTAX, dateOrder.format);
  if (dates.length !== 1) {
    reportIssue(dates.length === 0 ? 'invalidDate' : 'ambiguousDate', text);
  }
  return dates[0] ?? null;
}

function readProbability(
  text: string,
  formats: DealFormats,
  reportIssue: ReportIssue,
): number | null {
  if (!text) {
    return null;
  }
  const [, numberText, percentSign] = /^(\d*[.,]?\d+) ?([%％])?$/.exec(text) ?? [];
  const scale = formats.hasFractionalProbabilities && !percentSign ? 100 : 1;
  const probability = Math.round(Number(numberText?.replace(',', '.')) * scale);
  if (probability <= 100) {
    return probability;
  }
  reportIssue('invalidProbability', text);
  return null;
}
