import { readFileSync } from 'node:fs';

export interface Phrasing {
  text: string;
  expected: Record<string, string>;
}

/** The fields that a phrasing's unnamed values stand for, in order. */
const POSITIONAL_FIELDS: Record<string, string[]> = {
  logActivity: ['contactId', 'activityType', 'date'],
  addFollowUp: ['contactId', 'followUpDue'],
  moveDeal: ['dealId', 'stageId'],
  closeDeal: ['dealId', 'status'],
  addTag: ['contactId', 'tagId'],
  createContact: ['firstName', 'lastName', 'company'],
  createDeal: ['contactId', 'value', 'title'],
  planRoute: ['date', 'contactIds'],
};

/** Reads lines like `Acme is won | closeDeal | fleet | status=won`. */
export function readPhrasings(path: string): Phrasing[] {
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => {
      const [text = '', intent = '', ...values] = line.split(' | ');
      const entries = values.map((value, index) =>
        value.includes('=') ? value.split('=') : [POSITIONAL_FIELDS[intent]?.[index], value],
      );
      return { text, expected: { intent, ...Object.fromEntries(entries) } };
    });
}

/** Writes a result's value the way a phrasing does: lists and objects as comma-separated values. */
export function formatResultValue(value: unknown): string {
  return typeof value === 'object' && value !== null
    ? Object.values(value).join(',')
    : String(value);
}
