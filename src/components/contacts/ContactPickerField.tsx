import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import type { FieldProps } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { useI18n } from '@/context/I18nContext';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import { joinNonEmpty } from '@/domain/text';
import { useContact } from '@/hooks/useContacts';
import { ContactPickerSheet } from './ContactPickerSheet';

interface Props extends FieldProps {
  contactId: string | null;
  onChange: (contactId: string) => void;
  /** Adds a New contact button to the sheet. */
  onCreate?: () => void;
}

export function ContactPickerField({ contactId, onChange, onCreate, ...field }: Props): ReactNode {
  const { t } = useI18n();
  const contact = useContact(contactId).data;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...field}
        icon="person-outline"
        valueText={contact && joinNonEmpty([formatContactName(contact), getSecondaryName(contact)])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContactPickerSheet
          title={field.label}
          selectedId={contactId}
          footer={
            onCreate && (
              <Button
                label={t('contacts.form.newTitle')}
                icon="person-add-outline"
                variant="tonal"
                fill
                onPress={() => {
                  setIsOpen(false);
                  onCreate();
                }}
              />
            )
          }
          onSelect={({ id }) => {
            setIsOpen(false);
            onChange(id);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
