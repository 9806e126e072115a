import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useContactList } from '@/hooks/useContacts';
import type { ContactSummary } from '@/services/database/repositories/contactList';
import { ContactCard } from './ContactCard';

interface Props {
  title: string;
  selectedId?: string | null;
  /** Gives each row a checkbox. */
  checkedIds?: string[];
  footer?: ReactNode;
  /** The sheet stays open, so a caller can collect several contacts. */
  onSelect: (contact: ContactSummary) => void;
  onClose: () => void;
}

export function ContactPickerSheet({
  title,
  selectedId,
  checkedIds,
  footer,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useI18n();
  const [search, setSearch] = useState('');
  const contactList = useContactList({ search });
  return (
    <Sheet title={title} isTall footer={footer} onClose={onClose}>
      <View style={styles.content}>
        <SearchField label={t('contacts.search')} value={search} onChange={setSearch} />
      </View>
      <Column fill>
        <PagedList
          query={contactList}
          contentStyle={styles.content}
          emptyState={
            search ? (
              <NoResults onClear={() => setSearch('')} />
            ) : (
              <EmptyState icon="people-outline" title={t('contacts.noContacts')} />
            )
          }
          renderItem={(contact) => (
            <ContactCard
              contact={contact}
              isSelected={contact.id === selectedId}
              isChecked={checkedIds?.includes(contact.id)}
              onPress={onSelect}
            />
          )}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, paddingBottom: 12 } });
