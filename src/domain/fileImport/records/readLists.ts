import { uniq } from 'es-toolkit';
import { MAX_EMAIL_COUNT, MAX_PHONE_COUNT } from '../../contacts/contact';
import { EMAIL_PATTERN } from '../../contacts/email';
import { MAX_TAG_NAME_LENGTH, MAX_TAGS_PER_RECORD } from '../../tags/tag';
import type { ReportIssue, RowIssueCode } from '../importIssues';

/** What a spreadsheet makes of a long number. The last digits are lost. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
const MIN_FULL_PHONE_DIGIT_COUNT = 8;
/** The groups in which Google and Android put every contact. */
const SYSTEM_GROUP = /^(\* )?(my ?contacts|starred( in android)?)$/i;

interface ListRules {
  isValid: (item: string) => boolean;
  issueCode: RowIssueCode;
  maxCount: number;
}

const EMAIL_RULES: ListRules = {
  isValid: (email) => EMAIL_PATTERN.test(email),
  issueCode: 'invalidEmail',
  maxCount: MAX_EMAIL_COUNT,
};

const PHONE_RULES: ListRules = {
  isValid: (phone) => /\p{Nd}/u.test(phone) && !SCIENTIFIC_NOTATION.test(phone),
  issueCode: 'invalidPhone',
  maxCount: MAX_PHONE_COUNT,
};

const TAG_RULES: ListRules = {
  isValid: (name) => name.length <= MAX_TAG_NAME_LENGTH,
  issueCode: 'tagTooLong',
  maxCount: MAX_TAGS_PER_RECORD,
};

export function readEmails(texts: string[], reportIssue: ReportIssue): string[] {
  return validateList(texts.flatMap(extractEmails), EMAIL_RULES, reportIssue);
}

export function readPhones(texts: string[], reportIssue: ReportIssue): string[] {
  return validateList(texts.flatMap(extractPhones), PHONE_RULES, reportIssue);
}

export function readTagNames(texts: string[], reportIssue: ReportIssue): string[] {
  return validateList(
    texts.filter((name) => !SYSTEM_GROUP.test(name)),
    TAG_RULES,
    reportIssue,
  );
}

function extractEmails(text: string): string[] {
  const emails = (/<(.+)>$/.exec(text)?.[1] ?? text)
    .replace(/^mailto:/i, '')
    .split(/\s+(?:\/\s+)?/);
  return emails.every(EMAIL_RULES.isValid) ? emails : [text];
}

/** A slash separates two numbers, but in `030/123456` it follows the area code. */
function extractPhones(text: string): string[] {
  const phoneText = text.replace(/^tel:/i, '');
  const phones = phoneText.split('/').map((phone) => phone.trim());
  return phones.length > 1 &&
    phones.every((phone) => phone.replace(/\D/g, '').length >= MIN_FULL_PHONE_DIGIT_COUNT)
    ? phones
    : [phoneText];
}

function validateList(items: string[], rules: ListRules, reportIssue: ReportIssue): string[] {
  const validItems: string[] = [];
  for (const item of uniq(items)) {
    if (!rules.isValid(item)) {
      reportIssue(rules.issueCode, item);
    } else if (validItems.length === rules.maxCount) {
      reportIssue('tooManyValues', item);
    } else {
      validItems.push(item);
    }
  }
  return validItems;
}
