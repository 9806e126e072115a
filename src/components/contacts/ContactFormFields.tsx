import type { ReactNode } from 'react';
import { FormTextField } from '@/components/ui/Form';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import type { Language } from '@/domain/languages';
import { ChannelFields } from './ChannelFields';
import { CountryField } from './CountryField';

const FAMILY_NAME_FIRST_LANGUAGES: Language[] = ['zh', 'ko', 'ja'];

// Autofill would offer the user's own name and address, not the contact's.
const PROPER_NOUN_INPUT = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export type FocusableContactField = 'name' | 'address' | 'phones' | 'emails';

interface Props {
  focusedField?: FocusableContactField;
}

export function ContactFormFields({ focusedField }: Props): ReactNode {
  const { t, language } = useI18n();
  const [leadingField, trailingField] = FAMILY_NAME_FIRST_LANGUAGES.includes(language)
    ? (['lastName', 'firstName'] as const)
    : (['firstName', 'lastName'] as const);
  return (
    <>
      <Column gap={8}>
        <Row align="flex-start" wrap>
          <FormTextField
            {...PROPER_NOUN_INPUT}
            name={leadingField}
            nextName={trailingField}
            label={t(`contacts.form.${leadingField}`)}
            autoFocus={focusedField === 'name'}
            fill
          />
          <FormTextField
            {...PROPER_NOUN_INPUT}
            name={trailingField}
            nextName="company"
            label={t(`contacts.form.${trailingField}`)}
            fill
          />
        </Row>
        <FormTextField
          {...PROPER_NOUN_INPUT}
          name="company"
          nextName="line1"
          label={t('contacts.form.company')}
        />
      </Column>
      <Section title={t('contacts.form.address')}>
        <FormTextField
          {...PROPER_NOUN_INPUT}
          name="line1"
          nextName="line2"
          label={t('contacts.form.line1')}
          autoFocus={focusedField === 'address'}
        />
        <FormTextField
          {...PROPER_NOUN_INPUT}
          name="line2"
          nextName="city"
          label={t('contacts.form.line2')}
        />
        <Row align="flex-start" wrap>
          <FormTextField
            {...PROPER_NOUN_INPUT}
            name="city"
            nextName="postalCode"
            label={t('contacts.form.city')}
            fill
          />
          <FormTextField
            {...PROPER_NOUN_INPUT}
            autoCapitalize="characters"
            name="postalCode"
            nextName="region"
            label={t('contacts.form.postalCode')}
            fill
          />
        </Row>
        <FormTextField
          {...PROPER_NOUN_INPUT}
          name="region"
          nextName="phones.0"
          label={t('contacts.form.region')}
        />
        <CountryField name="countryCode" />
      </Section>
      <Section title={t('contacts.form.channels')}>
        <ChannelFields name="phones" autoFocus={focusedField === 'phones'} />
        <ChannelFields name="emails" autoFocus={focusedField === 'emails'} />
      </Section>
    </>
  );
}
