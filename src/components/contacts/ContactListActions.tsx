import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import type { ContactListQuery } from '@/hooks/useContactListQuery';
import {
  type ContactSortOrder,
  listMatchingContactIds,
} from '@/services/database/repositories/contactList';
import { ContactSortMenu } from './ContactSortMenu';

interface Props {
  query: ContactListQuery;
  isSelecting: boolean;
  onSelect: (contactIds: string[]) => void;
  onSort: (sortOrder: ContactSortOrder) => void;
}

export function ContactListActions({ query, isSelecting, onSelect, onSort }: Props): ReactNode {
  const { t } = useI18n();
  const store = useWorkspaceStore();
  if (isSelecting) {
    return (
      <Button
        label={t('contacts.selection.selectAll')}
        variant="text"
        onPress={() => listMatchingContactIds(store, query).then(onSelect)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="checkmark-circle-outline"
        label={t('contacts.selection.start')}
        background="surface"
        onPress={() => onSelect([])}
      />
      <ContactSortMenu value={query.sortOrder} onChange={onSort} />
    </>
  );
}
