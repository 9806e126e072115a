import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactCard } from '@/components/contacts/ContactCard';
import { ContactSortMenu } from '@/components/contacts/ContactSortMenu';
import { NoContactsState } from '@/components/contacts/NoContactsState';
import { ADD_BUTTON_SIZE, AddButton } from '@/components/ui/AddButton';
import { NoResults } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useI18n } from '@/context/I18nContext';
import { useInspectedId, useInspector } from '@/context/InspectorContext';
import { useContactCount, useContactList } from '@/hooks/useContacts';
import { useLayout } from '@/hooks/useLayout';
import { usePreference } from '@/hooks/usePreference';
import type {
  ContactSortOrder,
  ContactSummary,
} from '@/services/database/repositories/contactList';

export function ContactsScreen(): ReactNode {
  const { t } = useI18n();
  const { gutter } = useLayout();
  const inspector = useInspector();
  const inspectedId = useInspectedId('contactId');
  const [search, setSearch] = useState('');
  const [storedSortOrder, setSortOrder] = usePreference<ContactSortOrder>('contactSortOrder');
  const sortOrder = storedSortOrder ?? 'name';
  const contactList = useContactList({ search, sortOrder });
  const contactCount = useContactCount().data ?? 0;

  const openContact = useCallback(
    ({ id }: ContactSummary) => inspector.openPanel('Contact', { contactId: id }),
    [inspector],
  );

  return (
    <Screen
      kind="tab"
      title={t('navigation.Contacts')}
      headerActions={<ContactSortMenu value={sortOrder} onChange={setSortOrder} />}
    >
      <View style={{ paddingHorizontal: gutter, paddingBottom: 12 }}>
        <SearchField
          label={t('contacts.search')}
          placeholder={
            contactCount > 0 ? t('contacts.searchPlaceholder', { count: contactCount }) : undefined
          }
          value={search}
          onChange={setSearch}
        />
      </View>
      <PagedList
        query={contactList}
        contentStyle={{ paddingHorizontal: gutter, paddingBottom: ADD_BUTTON_SIZE + 24 }}
        emptyState={
          contactCount > 0 ? <NoResults onClear={() => setSearch('')} /> : <NoContactsState />
        }
        renderItem={(contact) => (
          <ContactCard
            contact={contact}
            isSelected={contact.id === inspectedId}
            onPress={openContact}
          />
        )}
      />
      {contactCount > 0 && (
        <View style={styles.addButton}>
          <AddButton
            label={t('contacts.add')}
            onPress={() => inspector.openPanel('ContactForm', {})}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { position: 'absolute', right: 16, bottom: 16 } });
