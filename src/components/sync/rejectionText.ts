import { formatAddress } from '@/domain/contacts/address';
import { formatContactName } from '@/domain/contacts/names';
import type { EntityFields } from '@/domain/entities';
import type { Rejection } from '@/domain/sync/rejection';
import type { Formatters } from '@/i18n/formatters';
import { sync } from '@/i18n/locales/en/sync';
import type { Translate } from '@/i18n/messages';

type FieldName = keyof typeof sync.rejections.fields;
type AnyEntityFields = EntityFields['contact'] &
  EntityFields['deal'] &
  EntityFields['stage'] &
  EntityFields['activity'] &
  Pick<EntityFields['route'], 'date'>;

export interface EnteredValue {
  name: FieldName;
  text: string;
}

/** Returns what the user typed for a rejected change, so that it can be read and copied. */
export function listEnteredValues(
  { payload, record }: Rejection,
  formatters: Formatters,
): EnteredValue[] {
  const { formatDate, formatPercent, formatMoney, formatNumber } = formatters;
  const fields: Partial<AnyEntityFields> = payload;
  const formatValue = (value: number): string =>
    record && 'currency' in record ? formatMoney(value, record.currency) : formatNumber(value);
  const texts: Record<FieldName, string | null | undefined> = {
    firstName: fields.firstName,
    lastName: fields.lastName,
    company: fields.company,
    address: formatOptional(fields.address, formatAddress),
    phones: fields.phones?.join('\n'),
    emails: fields.emails?.join('\n'),
    title: fields.title,
    value: formatOptional(fields.value, formatValue),
    probability: formatOptional(fields.probability, formatPercent),
    expectedClose: formatOptional(fields.expectedClose, formatDate),
    lostReason: fields.lostReason,
    name: fields.name,
    defaultProbability: formatOptional(fields.defaultProbability, formatPercent),
    note: fields.note,
    followUpDue: formatOptional(fields.followUpDue, formatDate),
    date: formatOptional(fields.date, formatDate),
  };
  return Object.entries(texts).flatMap(([name, text]) =>
    text ? [{ name: name as FieldName, text }] : [],
  );
}

function formatOptional<Value>(
  value: Value | null | undefined,
  formatValue: (value: Value) => string,
): string | null {
  return value === null || value === undefined ? null : formatValue(value);
}

/** Returns null for a record that has no name, such as an activity. */
export function getRecordName({ record }: Rejection): string | null {
  if (!record) {
    return null;
  }
  if ('firstName' in record) {
    return formatContactName(record);
  }
  if ('title' in record) {
    return record.title;
  }
  return 'name' in record ? record.name : null;
}

function isKnownCode(code: string): code is keyof typeof sync.rejections.reasons {
  return code in sync.rejections.reasons;
}

export function translateRejectionCode(t: Translate, code: string): string {
  return isKnownCode(code)
    ? t(`sync.rejections.reasons.${code}`)
    : t('sync.rejections.unknownReason');
}
