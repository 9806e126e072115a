import { useField } from 'formik';
import { type ReactNode, useEffect } from 'react';
import { ContactPickerField } from '@/components/contacts/ContactPickerField';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useContact } from '@/hooks/useContacts';

/** Picks the deal's contact, or creates one in a panel above the form. */
export function DealContactField(): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const [{ value }, { touched, error }, { setValue }] = useField<string>('contactId');
  const contactId = value || null;
  const isContactDeleted = useContact(contactId).data === null && contactId !== null;

  // A deal saved with a contact that a teammate has just deleted would be hidden.
  useEffect(() => {
    if (isContactDeleted) {
      void setValue('');
    }
  }, [isContactDeleted, setValue]);

  return (
    <ContactPickerField
      label={t('deals.fields.contact')}
      contactId={contactId}
      error={touched ? error : undefined}
      onChange={setValue}
      onCreate={() => inspector.pushPanel('ContactForm', { onCreated: ({ id }) => setValue(id) })}
    />
  );
}
