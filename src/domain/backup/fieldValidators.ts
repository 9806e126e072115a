import { isPlainObject, isString } from 'es-toolkit';
import { ACTIVITY_TYPES } from '../activities/activity';
import { isVisitInterval } from '../visits/visitInterval';

export type Validator = (value: unknown) => boolean;

function matchesPattern(pattern: RegExp): Validator {
  return (value) => isString(value) && pattern.test(value);
}

function isListOf(isValidItem: Validator): Validator {
  return (value) => Array.isArray(value) && value.every(isValidItem);
}

function hasTextFields(...names: string[]): Validator {
  return (value) => isPlainObject(value) && names.every((name) => isString(value[name]));
}

const isDateText: Validator = (value) =>
  isString(value) && /^\d{4}-\d\d-\d\d/.test(value) && !Number.isNaN(Date.parse(value));
const isAddress = hasTextFields('line1', 'city', 'postalCode', 'countryCode');

export const isCurrencyCode = matchesPattern(/^[A-Z]{3}$/);

/** Checks, by field name, the values for which the type of their column is not enough. */
export const FIELD_VALIDATORS: Record<string, Validator> = {
  createdAt: isDateText,
  updatedAt: isDateText,
  deletedAt: isDateText,
  at: isDateText,
  closedAt: isDateText,
  startedAt: isDateText,
  date: isDateText,
  expectedClose: isDateText,
  followUpDue: isDateText,
  startTime: matchesPattern(/^([01]\d|2[0-3]):[0-5]\d$/),
  currency: isCurrencyCode,
  type: (value) => ACTIVITY_TYPES.some((type) => type === value),
  address: isAddress,
  positionAddress: isAddress,
  visitIntervalWeeks: isVisitInterval,
  phones: isListOf(isString),
  emails: isListOf(isString),
  tagIds: isListOf(isString),
  stops: isListOf(hasTextFields('contactId')),
  legs: isListOf(isPlainObject),
};
