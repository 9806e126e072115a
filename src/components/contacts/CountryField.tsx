import { useField } from 'formik';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { useI18n } from '@/context/I18nContext';
import { useCountryOptions } from '@/hooks/useCountryOptions';

export function CountryField({ name }: { name: string }): ReactNode {
  const { t } = useI18n();
  const [{ value }, , { setValue }] = useField<string>(name);
  const options = useCountryOptions();

  return (
    <SelectField
      label={t('contacts.form.country')}
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}
