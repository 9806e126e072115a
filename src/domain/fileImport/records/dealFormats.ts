import { compact, uniq } from 'es-toolkit';
import type { LocalDate } from '../../dates';
import type { DecimalSeparator } from '../../money/parseAmount';
import type { CsvColumn } from '../csv/csvMapping';
import type { ImportField } from '../importFields';
import type { SourceRow } from '../importIssues';
import type { ImportChoices, ImportContext } from '../importPreview';
import { DATE_SYNTAX, type DateOrder } from '../values/dateText';
import { type FormatInference, inferFormat } from '../values/formatInference';
import { AMOUNT_SYNTAX, findCurrency, splitMoneyText } from '../values/moneyText';
import { findRowError, getText } from './readRow';
import { type StageTarget, suggestStageTarget } from './stageMapping';

/** A spreadsheet separates cells with semicolons where the decimal separator is a comma. */
const DECIMAL_SEPARATORS_BY_DELIMITER: Record<string, DecimalSeparator> = { ',': '.', ';': ',' };

/** How the columns of a deal file are read: as the user chose, or else as their values show. */
export interface DealFormats {
  dateOrder: FormatInference<DateOrder, LocalDate>;
  decimalSeparator: FormatInference<DecimalSeparator, number>;
  /** For rows that name no currency. */
  currency: string;
  /** True when 0.5 means 50%. */
  hasFractionalProbabilities: boolean;
  stageTargets: Map<string, StageTarget>;
}

interface DealTable {
  rows: SourceRow[];
  columns: CsvColumn[];
  delimiter: string;
}

export function inferDealFormats(
  { rows, columns, delimiter }: DealTable,
  choices: ImportChoices,
  context: ImportContext,
): DealFormats {
  const validRows = rows.filter((row) => !findRowError(row));
  const listTexts = (field: ImportField): string[] =>
    uniq(compact(validRows.map(({ values }) => getText(values, field))));
  const dateOrder = inferDateOrder([...listTexts('expectedClose'), ...listTexts('closedAt')]);
  const decimalSeparator = inferDecimalSeparator(listTexts('value'), delimiter);
  const probabilities = listTexts('probability')
    .filter((text) => /^[\d.,]+$/.test(text))
    .map((text) => Number(text.replace(',', '.')));
  const chosenTargets = new Map(choices.stageTargets);
  return {
    dateOrder: { ...dateOrder, format: choices.dateOrder ?? dateOrder.format },
    decimalSeparator: {
      ...decimalSeparator,
      format: choices.decimalSeparator ?? decimalSeparator.format,
    },
    currency: choices.currency ?? findHeaderCurrency(columns, context.currency) ?? context.currency,
    hasFractionalProbabilities:
      probabilities.every((value) => value <= 1) && !probabilities.every(Number.isInteger),
    stageTargets: new Map(
      listTexts('stage').map((name) => [
        name,
        chosenTargets.get(name) ?? suggestStageTarget(name, context.stages),
      ]),
    ),
  };
}

function inferDateOrder(texts: string[]): FormatInference<DateOrder, LocalDate> {
  // No region writes the month first with periods.
  const hasPeriods = texts.every((text) => /^\d+\. ?\d+\./.test(text));
  return inferFormat(texts, DATE_SYNTAX, hasPeriods ? 'dayFirst' : null);
}

function inferDecimalSeparator(
  texts: string[],
  delimiter: string,
): FormatInference<DecimalSeparator, number> {
  const amountTexts = texts.map((text) => splitMoneyText(text).amountText);
  const separator = DECIMAL_SEPARATORS_BY_DELIMITER[delimiter];
  // The delimiter is enough to read `1,200` as thousands, but not as an amount with three decimals.
  const defaultSeparator =
    separator && !amountTexts.some((text) => text.includes(separator)) ? separator : null;
  return inferFormat(amountTexts, AMOUNT_SYNTAX, defaultSeparator);
}

/** Reads the currency from a header such as `Amount (USD)` or `Wert €`. */
function findHeaderCurrency(columns: CsvColumn[], defaultCurrency: string): string | null {
  const header = columns.find(({ field }) => field === 'value')?.header ?? '';
  const words = header.split(/[\s()（）[\]]+/);
  return words.map((word) => findCurrency(word, defaultCurrency)).find(Boolean) ?? null;
}
