import { type AnyObjectSchema, object } from 'yup';
import type { Translate } from '@/i18n/messages';
import type { Address } from '../contacts/address';
import { buildTextSchema } from '../validation';

export interface StartAddressValues extends Omit<Address, 'line2' | 'region'> {
  label: string;
}

export function buildStartAddressSchema(t: Translate): AnyObjectSchema {
  const text = buildTextSchema(t);
  return object({
    label: text,
    line1: text,
    city: text.required(t('common.validation.required')),
    postalCode: text,
  });
}

export function fromStartAddressValues(values: StartAddressValues): {
  address: Address;
  label: string;
} {
  const address: Address = {
    line1: values.line1.trim(),
    line2: null,
    city: values.city.trim(),
    postalCode: values.postalCode.trim(),
    region: null,
    countryCode: values.countryCode,
  };
  return { address, label: values.label.trim() || address.line1 || address.city };
}
