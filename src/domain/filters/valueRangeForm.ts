import type { Translate } from '@/i18n/messages';
import {
  type DecimalSeparator,
  formatAmountInput,
  formatExampleAmount,
  parseAmount,
} from '../money/parseAmount';
import type { ValueRange } from './recordFilter';

export type ValueRangeInput = Record<keyof ValueRange, string>;

export function formatValueRangeInput(
  { currency, min, max }: ValueRange,
  separator: DecimalSeparator,
): ValueRangeInput {
  const formatBound = (bound: number | null): string =>
    bound === null ? '' : formatAmountInput(bound, separator);
  return { currency, min: formatBound(min), max: formatBound(max) };
}

/** Returns null when neither bound is given. */
export function parseValueRange(
  input: ValueRangeInput,
  separator: DecimalSeparator,
): ValueRange | null {
  const min = parseAmount(input.min, separator);
  const max = parseAmount(input.max, separator);
  return min === null && max === null ? null : { currency: input.currency, min, max };
}

export function validateValueRange(
  t: Translate,
  input: ValueRangeInput,
  separator: DecimalSeparator,
): Partial<ValueRangeInput> {
  const errors: Partial<ValueRangeInput> = {};
  const range = parseValueRange(input, separator) ?? { min: null, max: null };
  for (const bound of ['min', 'max'] as const) {
    if (input[bound].trim() !== '' && range[bound] === null) {
      errors[bound] = t('map.filters.value.invalidAmount', {
        example: formatExampleAmount(separator),
      });
    }
  }
  if (range.min !== null && range.max !== null && range.max < range.min) {
    errors.max = t('map.filters.value.maxBelowMin');
  }
  return errors;
}
