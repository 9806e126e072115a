import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PositionBanner } from '@/components/contacts/PositionBanner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Panel, PANEL_PADDING } from '@/components/ui/Panel';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { formatAddress } from '@/domain/contacts/address';
import type { Contact } from '@/domain/contacts/contact';
import { formatContactName } from '@/domain/contacts/names';
import { useContactCount, useContactsWithoutCoordinates } from '@/hooks/useContacts';

export function UnplacedPanel(): ReactNode {
  const { t } = useI18n();
  const contactList = useContactsWithoutCoordinates();
  const count = useContactCount({ hasCoordinates: false }).data;
  return (
    <Panel
      title={t('map.unplaced.title')}
      subtitle={count ? t('map.unplaced.subtitle', { count }) : null}
    >
      <PagedList
        query={contactList}
        contentStyle={{ paddingHorizontal: PANEL_PADDING }}
        emptyState={<EmptyState icon="checkmark-done-outline" title={t('map.unplaced.empty')} />}
        renderItem={(contact) => <UnplacedCard contact={contact} />}
      />
    </Panel>
  );
}

function UnplacedCard({ contact }: { contact: Contact }): ReactNode {
  const inspector = useInspector();
  return (
    <Card style={{ padding: 0, overflow: 'hidden' }}>
      <ListRow
        title={formatContactName(contact)}
        subtitle={contact.address ? formatAddress(contact.address) : undefined}
        hasChevron
        onPress={() => inspector.pushPanel('Contact', { contactId: contact.id })}
      />
      <View style={{ padding: 8, paddingTop: 0 }}>
        <PositionBanner contact={contact} />
      </View>
    </Card>
  );
}
