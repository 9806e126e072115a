import { useField } from 'formik';
import type { ReactNode } from 'react';
import { ContactPickerField } from '@/components/contacts/ContactPickerField';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';

/** Picks the deal's contact, or creates one in a panel above the form. */
export function DealContactField(): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const [{ value }, { touched, error }, { setValue }] = useField<string>('contactId');
  return (
    <ContactPickerField
      label={t('deals.fields.contact')}
      contactId={value || null}
      error={touched ? error : undefined}
      onChange={setValue}
      onCreate={() => inspector.pushPanel('ContactForm', { onCreated: ({ id }) => setValue(id) })}
    />
  );
}
