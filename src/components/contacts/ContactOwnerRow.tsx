import { type ReactNode, useState } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useOwnerOptions } from '@/components/workspaces/OwnerField';
import { useI18n } from '@/context/I18nContext';
import type { Contact } from '@/domain/contacts/contact';
import { useAssignContacts } from '@/hooks/useContacts';
import { useMemberName } from '@/hooks/useMembers';

export function ContactOwnerRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useI18n();
  const options = useOwnerOptions();
  const ownerName = useMemberName(contact.ownerId);
  const assignContacts = useAssignContacts();
  const [isOpen, setIsOpen] = useState(false);
  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <DetailRow
        icon="person-outline"
        label={ownerName ?? t('common.none')}
        note={t('common.owner')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('contacts.selection.assign')}
          options={options}
          value={contact.ownerId}
          onSelect={(ownerId) => assignContacts.mutate({ ids: [contact.id], ownerId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
