import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ContactCard } from '@/components/contacts/ContactCard';
import { Card } from '@/components/ui/Card';
import { NoResults } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useSetMapState } from '@/context/MapStateContext';
import { getCoordinates } from '@/domain/geo/coordinates';
import { useContactList } from '@/hooks/useContacts';
import type { ContactSummary } from '@/services/database/repositories/contactList';

export function MapSearch(): ReactNode {
  const { t } = useI18n();
  const [search, setSearch] = useState('');
  return (
    <Column gap={8} style={styles.search}>
      <SearchField label={t('map.search')} value={search} isFloating onChange={setSearch} />
      {search.trim() !== '' && <SearchResults search={search} onClear={() => setSearch('')} />}
    </Column>
  );
}

function SearchResults({ search, onClear }: { search: string; onClear: () => void }): ReactNode {
  const inspector = useInspector();
  const setMapState = useSetMapState();
  const contactList = useContactList({ search });

  async function openContact(contact: ContactSummary): Promise<void> {
    Keyboard.dismiss();
    onClear();
    if (await inspector.openPanel('Contact', { contactId: contact.id })) {
      setMapState({ cameraTarget: getCoordinates(contact) });
    }
  }

  return (
    <Card isFloating style={styles.results}>
      <PagedList
        query={contactList}
        contentStyle={styles.list}
        emptyState={<NoResults onClear={onClear} />}
        renderItem={(contact) => <ContactCard contact={contact} onPress={openContact} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 280, maxWidth: 400 },
  results: { height: 280, padding: 0 },
  list: { paddingHorizontal: 8, paddingTop: 8 },
});
