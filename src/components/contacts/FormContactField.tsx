import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useContact, useRestoreContacts } from '@/hooks/useContacts';
import { ContactPickerField } from './ContactPickerField';

interface Props {
  label: string;
  /** Hides the field while the form's initial contact is selected and exists. */
  hidesInitialContact?: boolean;
  onChange: (contactId: string) => void;
}

/** The `contactId` field of a form. It picks a contact, or creates one in a panel above the form. */
export function FormContactField({ label, hidesInitialContact, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const restoreContacts = useRestoreContacts();
  const { contactId } = useFormikContext<{ contactId: string }>().values;
  const isDeleted = useContact(contactId || null).data === null && contactId !== '';
  const [, { initialValue, touched, error }, { setError }] = useField<string>({
    name: 'contactId',
    // A record that is saved with a deleted contact would be hidden.
    validate: (id) => (isDeleted && id === contactId ? t('contacts.notFound') : undefined),
  });

  function restoreContact(): void {
    restoreContacts.mutate([contactId], { onSuccess: () => setError(undefined) });
  }

  if (hidesInitialContact && contactId !== '' && contactId === initialValue && !isDeleted) {
    return null;
  }
  return (
    <>
      {isDeleted && (
        <Banner
          icon="trash-outline"
          tone="error"
          message={t('contacts.deletedWhileEditing')}
          actions={[{ label: t('settings.deleted.restore'), onPress: restoreContact }]}
        />
      )}
      <ContactPickerField
        label={label}
        contactId={contactId || null}
        error={touched && !isDeleted ? error : undefined}
        onChange={onChange}
        onCreate={() => inspector.pushPanel('ContactForm', { onCreated: ({ id }) => onChange(id) })}
      />
    </>
  );
}
