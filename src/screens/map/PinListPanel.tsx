import type { ReactNode } from 'react';
import { ContactCard } from '@/components/contacts/ContactCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Panel, PANEL_PADDING } from '@/components/ui/Panel';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useContactCount, useContactList } from '@/hooks/useContacts';

/** Lists the contacts that share one position. */
export function PinListPanel({ contactIds }: { contactIds: string[] }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const contactList = useContactList({ ids: contactIds });
  const count = useContactCount({ ids: contactIds }).data ?? contactIds.length;
  return (
    <Panel title={t('map.atThisPosition', { count })}>
      <PagedList
        query={contactList}
        contentStyle={{ paddingHorizontal: PANEL_PADDING }}
        emptyState={<EmptyState icon="people-outline" title={t('contacts.noContacts')} />}
        renderItem={(contact) => (
          <ContactCard
            contact={contact}
            onPress={({ id }) => inspector.pushPanel('Contact', { contactId: id })}
          />
        )}
      />
    </Panel>
  );
}
