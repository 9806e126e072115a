import { type DealFields, MAX_DEAL_VALUE } from '../../deals/deal';
import { isEmptyMarker } from '../cellText';
import type { FieldValues } from '../importFields';
import type { ReportIssue } from '../importIssues';
import { listPossibleValues } from '../values/formatInference';
import { AMOUNT_SYNTAX, findCurrency, splitMoneyText } from '../values/moneyText';
import type { DealFormats } from './dealFormats';
import { getText } from './readRow';

export function readMoney(
  values: FieldValues,
  formats: DealFormats,
  reportIssue: ReportIssue,
): Pick<DealFields, 'value' | 'currency'> {
  const moneyText = readMoneyText(values, reportIssue);
  return {
    value: readValue(moneyText, formats, reportIssue),
    currency: readCurrency(getText(values, 'currency'), moneyText, formats, reportIssue),
  };
}

function readMoneyText(values: FieldValues, reportIssue: ReportIssue): string {
  const text = getText(values, 'value');
  if (isEmptyMarker(text)) {
    reportIssue('missingAmount', text);
    return '';
  }
  return text;
}

function readValue(
  text: string,
  { decimalSeparator }: DealFormats,
  reportIssue: ReportIssue,
): number {
  if (!text) {
    return 0;
  }
  const amounts = listPossibleValues(
    splitMoneyText(text).amountText,
    AMOUNT_SYNTAX,
    decimalSeparator.format,
  );
  const [amount = Infinity] = amounts;
  if (amounts.length > 1) {
    reportIssue('ambiguousAmount', text);
  } else if (amount > MAX_DEAL_VALUE) {
    reportIssue('invalidAmount', text);
  }
  return amount;
}

function readCurrency(
  text: string,
  moneyText: string,
  formats: DealFormats,
  reportIssue: ReportIssue,
): string {
  const { currencyLabel } = splitMoneyText(moneyText);
  // An unknown label may be a multiplier, as in `12k`.
  if (currencyLabel && !findCurrency(currencyLabel, formats.currency)) {
    reportIssue('invalidAmount', moneyText);
  }
  const label = text || currencyLabel;
  const currency = label ? findCurrency(label, formats.currency) : formats.currency;
  if (!currency) {
    reportIssue('invalidCurrency', label);
  }
  return currency ?? formats.currency;
}
