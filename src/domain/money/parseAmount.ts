import { toCents } from './cents';

export type DecimalSeparator = '.' | ',';

const AMOUNT = /^(.*?)(?:([.,])(\d{0,2}))?$/;
const UNGROUPED_DIGITS = /^\d*$/;
/** Groups of three digits, or of two before the last group as in India, with one separator. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3}$/;

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

/**
 * Parses a non-negative amount with at most two decimals, or returns null.
 *
 * `decimalSeparator` decides the ambiguous case, `1.234`. Before one or two digits either separator
 * is accepted, because the keypad follows the device's region and not the interface language.
 */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): number | null {
  const [, integerPart = '', typedSeparator = decimalSeparator, fractionPart = ''] =
    AMOUNT.exec(text.normalize('NFKC').trim()) ?? [];
  const groupSeparator = GROUPED_DIGITS.exec(integerPart)?.[1];
  const isValidInteger = groupSeparator
    ? groupSeparator !== typedSeparator
    : UNGROUPED_DIGITS.test(integerPart);
  if (!isValidInteger || integerPart + fractionPart === '') {
    return null;
  }
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

/** Formats `amount` for a text field: without grouping, and without the decimals of a whole one. */
export function formatAmountInput(amount: number, decimalSeparator: DecimalSeparator): string {
  return amount.toFixed(toCents(amount) % 100 === 0 ? 0 : 2).replace('.', decimalSeparator);
}

/** A valid input, for the message about an invalid one. */
export function formatExampleAmount(decimalSeparator: DecimalSeparator): string {
  return formatAmountInput(1250.5, decimalSeparator);
}
