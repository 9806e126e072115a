import { useField } from 'formik';
import { type ReactNode, useMemo } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { useI18n } from '@/context/I18nContext';
import { getCountryNames } from '@/i18n/countries';

export function CountryField({ name }: { name: string }): ReactNode {
  const { t, language, locale } = useI18n();
  const [{ value }, , { setValue }] = useField<string>(name);
  const options = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return Object.entries(getCountryNames(language))
      .map(([countryCode, label]) => ({ value: countryCode, label }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [language, locale]);

  return (
    <SelectField
      label={t('contacts.form.country')}
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}
