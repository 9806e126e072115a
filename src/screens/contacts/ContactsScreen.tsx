import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ContactCard } from '@/components/contacts/ContactCard';
import { ContactListActions } from '@/components/contacts/ContactListActions';
import { ContactSelectionBar } from '@/components/contacts/ContactSelectionBar';
import { NoContactsState } from '@/components/contacts/NoContactsState';
import { TagFilterChips } from '@/components/tags/TagFilterChips';
import { ADD_BUTTON_SIZE, AddButton } from '@/components/ui/AddButton';
import { NoResults } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspectedId, useInspector } from '@/context/InspectorContext';
import { useContactListQuery } from '@/hooks/useContactListQuery';
import { useContactCount, useContactList } from '@/hooks/useContacts';
import { useLayout } from '@/hooks/useLayout';
import { useViewWidth } from '@/hooks/useViewWidth';
import type { ContactSummary } from '@/services/database/repositories/contactList';
import { playSelectionHaptic } from '@/services/device/haptics';

const MIN_WIDTH_FOR_ADDRESS_COLUMN = 780;

export function ContactsScreen(): ReactNode {
  const { t } = useI18n();
  const { hasLargeText, gutter } = useLayout();
  const [width, measureWidth] = useViewWidth();
  const inspector = useInspector();
  const inspectedId = useInspectedId('contactId');
  const { query, setSearch, setTagIds, setSortOrder, clearFilters } = useContactListQuery();
  const contactList = useContactList(query);
  const { data: contactCount = 0, isSuccess: isCounted } = useContactCount();
  // Null outside the selection mode.
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);

  const toggleContact = useLatestCallback(({ id }: ContactSummary) => {
    playSelectionHaptic();
    setCheckedIds(xor(checkedIds ?? [], [id]));
  });
  const handlePress = useLatestCallback((contact: ContactSummary) =>
    checkedIds ? toggleContact(contact) : inspector.openPanel('Contact', { contactId: contact.id }),
  );

  if (isCounted && contactCount === 0 && !checkedIds) {
    return (
      <Screen kind="tab" title={t('navigation.Contacts')}>
        <NoContactsState />
      </Screen>
    );
  }
  return (
    <Screen
      kind="tab"
      title={t('navigation.Contacts')}
      headerActions={
        <ContactListActions
          query={query}
          isSelecting={checkedIds !== null}
          onSelect={setCheckedIds}
          onSort={setSortOrder}
        />
      }
    >
      <Column gap={6} style={styles.filters} onLayout={measureWidth}>
        <View style={{ paddingHorizontal: gutter }}>
          <SearchField
            label={t('contacts.search')}
            placeholder={
              contactCount > 0
                ? t('contacts.searchPlaceholder', { count: contactCount })
                : undefined
            }
            value={query.search}
            onChange={setSearch}
          />
        </View>
        <TagFilterChips value={query.tagIds} onChange={setTagIds} />
      </Column>
      <PagedList
        query={contactList}
        contentStyle={{ paddingHorizontal: gutter, paddingBottom: ADD_BUTTON_SIZE + 32 }}
        emptyState={isCounted && <NoResults onClear={clearFilters} />}
        renderItem={(contact) => (
          <ContactCard
            contact={contact}
            isSelected={contact.id === inspectedId}
            isChecked={checkedIds?.includes(contact.id)}
            hasAddressColumn={width >= MIN_WIDTH_FOR_ADDRESS_COLUMN && !hasLargeText}
            onPress={handlePress}
            onLongPress={toggleContact}
          />
        )}
      />
      <Column align="flex-end" style={styles.floatingActions}>
        {checkedIds && (
          <ContactSelectionBar contactIds={checkedIds} onClear={() => setCheckedIds(null)} />
        )}
        {!checkedIds && isCounted && (
          <AddButton
            label={t('contacts.add')}
            onPress={() => inspector.openPanel('ContactForm', {})}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: 8 },
  floatingActions: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 16,
    pointerEvents: 'box-none',
  },
});
