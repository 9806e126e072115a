import { sortBy } from 'es-toolkit';
import { MAX_DEAL_VALUE } from '@/domain/deals/deal';
import { findCurrency } from '@/domain/fileImport/values/moneyText';
import { fromCents, toCents } from '@/domain/money/cents';
import { COMMON_CURRENCY_CODES } from '@/domain/money/currencies';
import { type Analysis, listConcepts } from '../analysis';
import { RANKS } from '../names/findMentions';
import { NUMERAL_PATTERN, parseNumeral } from '../text/numerals';
import { findSpans, getGap, maskSpans, type Span } from '../text/spans';
import { CURRENCIES } from '../vocabulary/vocabulary';

export interface Amount extends Span {
  value: number;
  /** 1,000 for "5k". */
  multiplier: number;
  currency: string | null;
}

const NUMERAL = new RegExp(NUMERAL_PATTERN, 'g');
const CURRENCY_LABEL = new RegExp(
  `(?:\\b(?:us|ca|a|r))?[$]|[€£¥₩₹]|(?<![a-z])(?:${COMMON_CURRENCY_CODES.join('|')})(?![a-z])`,
  'gi',
);

export function findAmounts(analysis: Analysis): Amount[] {
  const { text, dates, mentions } = analysis;
  const scaledAmounts = listConcepts(analysis, 'thousand', 'million').map(
    ({ concept, count, start, end }) => {
      const multiplier = concept === 'thousand' ? 1e3 : 1e6;
      return { start, end, multiplier, value: count * multiplier };
    },
  );
  const names = mentions.filter(({ rank }) => rank > RANKS.fragment);
  const plainAmounts = findSpans(
    maskSpans(text.normalized, [...scaledAmounts, ...dates, ...names]),
    NUMERAL,
  )
    // A single Han digit is an article or a part of a word.
    .filter((numeral) => /\d|../.test(numeral.text))
    .map((numeral) => ({ ...numeral, multiplier: 1, value: parseNumeral(numeral.text) }));
  const labels = findCurrencyLabels(analysis);
  return sortBy([...scaledAmounts, ...plainAmounts], ['start'])
    .filter(({ value }) => value <= MAX_DEAL_VALUE)
    .map((amount) => {
      const label = labels.find((candidate) => getGap(candidate, amount) <= 1);
      return {
        start: Math.min(amount.start, label?.start ?? Infinity),
        end: Math.max(amount.end, label?.end ?? 0),
        value: fromCents(toCents(amount.value)),
        multiplier: amount.multiplier,
        currency: label?.currency ?? null,
      };
    });
}

function findCurrencyLabels(analysis: Analysis): (Span & Pick<Amount, 'currency'>)[] {
  const names = listConcepts(analysis, ...CURRENCIES).map((name) => ({
    ...name,
    currency: name.concept,
  }));
  const symbols = findSpans(analysis.text.normalized, CURRENCY_LABEL).map((symbol) => ({
    ...symbol,
    currency: findCurrency(symbol.text, analysis.context.currency),
  }));
  return [...names, ...symbols];
}
