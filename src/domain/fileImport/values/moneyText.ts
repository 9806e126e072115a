import { fromCents, toCents } from '../../money/cents';
import { CURRENCY_CODES } from '../../money/currencies';
import { type DecimalSeparator, parseAmount } from '../../money/parseAmount';
import type { ValueSyntax } from './formatInference';

export const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];

export const AMOUNT_SYNTAX: ValueSyntax<DecimalSeparator, number> = {
  formats: DECIMAL_SEPARATORS,
  parseText: parseAmountText,
};

const CURRENCY_LABEL = /^[\p{L}\p{Sc}]+|[\p{L}\p{Sc}]+$/u;

/** A shared symbol means the default currency if that is listed, and otherwise the first. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'TWD', 'ARS', 'CLP', 'COP'],
    US$: ['USD'],
    CA$: ['CAD'],
    A$: ['AUD'],
    R$: ['BRL'],
    '€': ['EUR'],
    EURO: ['EUR'],
    EUROS: ['EUR'],
    '£': ['GBP'],
    '¥': ['JPY', 'CNY'],
    円: ['JPY'],
    元: ['CNY', 'TWD'],
    RMB: ['CNY'],
    '₩': ['KRW'],
    원: ['KRW'],
    '₹': ['INR'],
  }),
);

export function findCurrency(label: string, defaultCurrency: string): string | null {
  const key = label.normalize('NFKC').toUpperCase().replace(/\.$/, '');
  const currencies = CURRENCIES_BY_SYMBOL.get(key) ?? CURRENCY_CODES.filter((code) => code === key);
  return currencies.includes(defaultCurrency) ? defaultCurrency : (currencies[0] ?? null);
}

/** Separates `€ 1.234,56` or `1,234.56 USD` into its number and its currency label. */
export function splitMoneyText(text: string): { amountText: string; currencyLabel: string } {
  return {
    amountText: text.replace(CURRENCY_LABEL, '').normalize('NFKC').trim(),
    currencyLabel: CURRENCY_LABEL.exec(text)?.[0] ?? '',
  };
}

/** Unlike typed input, a file has one decimal separator and may have more than two decimals. */
function parseAmountText(text: string, separator: DecimalSeparator): number | null {
  const [integerText = '', fractionText = '', ...otherParts] = text
    .replace(/^\+|[.,]-+$/g, '')
    .split(separator);
  const integerPart = parseAmount(`${integerText || '0'}${separator}`, separator);
  if (
    integerPart === null ||
    otherParts.length > 0 ||
    !/\d/.test(text) ||
    !/^\d*(e[+-]?\d+)?$/i.test(fractionText)
  ) {
    return null;
  }
  return fromCents(toCents(Number(`${integerPart}.${fractionText}`)));
}
