import { pick } from 'es-toolkit';
import { type AnyObjectSchema, object, string } from 'yup';
import {
  type DecimalSeparator,
  formatAmountInput,
  formatExampleAmount,
  parseAmount,
} from '@/domain/money/parseAmount';
import { buildTextSchema } from '@/domain/validation';
import type { Translate } from '@/i18n/messages';
import { type DealFields, MAX_DEAL_VALUE } from './deal';
import { buildProbabilitySchema, parseProbability } from './probability';

/** The fields that the form edits. The others change by closing or reopening the deal. */
export type DealDetails = Omit<DealFields, 'status' | 'closedAt' | 'lostReason'>;

export type DealFormValues = Omit<DealDetails, 'value' | 'probability'> & {
  value: string;
  probability: string;
};

export function buildDealFormSchema(t: Translate, separator: DecimalSeparator): AnyObjectSchema {
  const example = formatExampleAmount(separator);
  return object({
    title: buildTextSchema(t).required(t('deals.form.titleRequired')),
    contactId: string().required(t('deals.form.contactRequired')),
    value: string()
      .test(
        'amount',
        t('deals.form.invalidValue', { example }),
        (text = '') => parseDealValue(text, separator) !== null,
      )
      .test(
        'max-amount',
        t('deals.form.valueTooLarge'),
        (text = '') => (parseDealValue(text, separator) ?? 0) <= MAX_DEAL_VALUE,
      ),
    probability: buildProbabilitySchema(t),
  });
}

export function toDealFormValues(deal: DealDetails, separator: DecimalSeparator): DealFormValues {
  return {
    ...pick(deal, ['title', 'contactId', 'currency', 'stageId', 'expectedClose', 'tagIds']),
    ownerId: deal.ownerId,
    value: deal.value === 0 ? '' : formatAmountInput(deal.value, separator),
    probability: String(deal.probability),
    probabilityEdited: deal.probabilityEdited,
  };
}

/** `values` must have passed `buildDealFormSchema`. */
export function fromDealFormValues(
  values: DealFormValues,
  separator: DecimalSeparator,
): DealDetails {
  return {
    ...values,
    title: values.title.trim(),
    value: parseDealValue(values.value, separator) ?? 0,
    probability: parseProbability(values.probability) ?? 0,
  };
}

/** An empty field is 0, because a new lead often has no value yet. */
function parseDealValue(text: string, separator: DecimalSeparator): number | null {
  return text.trim() === '' ? 0 : parseAmount(text, separator);
}
