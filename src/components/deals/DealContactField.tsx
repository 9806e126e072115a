import { useField } from 'formik';
import { type ReactNode, useState } from 'react';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/PickerField';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import { joinNonEmpty } from '@/domain/text';
import { useContact } from '@/hooks/useContacts';

/** Picks the deal's contact, or creates one in a panel above the form. */
export function DealContactField(): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const [{ value: contactId }, { touched, error }, { setValue }] = useField<string>('contactId');
  const contact = useContact(contactId || null).data;
  const [isOpen, setIsOpen] = useState(false);

  function selectContact({ id }: { id: string }): void {
    setIsOpen(false);
    void setValue(id);
  }

  function openContactForm(): void {
    setIsOpen(false);
    inspector.pushPanel('ContactForm', { onCreated: selectContact });
  }

  return (
    <>
      <PickerField
        label={t('deals.fields.contact')}
        valueText={contact && joinNonEmpty([formatContactName(contact), getSecondaryName(contact)])}
        error={touched ? error : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContactPickerSheet
          title={t('deals.form.chooseContact')}
          selectedIds={[contactId]}
          footer={
            <Button
              label={t('contacts.form.newTitle')}
              icon="person-add-outline"
              variant="tonal"
              fill
              onPress={openContactForm}
            />
          }
          onSelect={selectContact}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
