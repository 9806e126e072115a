import type { ReactNode } from 'react';
import { ActivityTimeline } from '@/components/activities/ActivityTimeline';
import { LogActivityButton } from '@/components/activities/LogActivityButton';
import { OpenFollowUps } from '@/components/activities/OpenFollowUps';
import { ContactActionTiles } from '@/components/contacts/ContactActionTiles';
import { ContactDetailRows } from '@/components/contacts/ContactDetailRows';
import { ContactMenu } from '@/components/contacts/ContactMenu';
import { PositionBanner } from '@/components/contacts/PositionBanner';
import { ContactDealsSection } from '@/components/deals/ContactDealsSection';
import { WriteBackBanner } from '@/components/deviceContacts/WriteBackBanner';
import { RecordTags } from '@/components/tags/RecordTags';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Panel, PanelBody, PanelLoader } from '@/components/ui/Panel';
import { ContactVisitsCard } from '@/components/visits/ContactVisitsCard';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import { useContact } from '@/hooks/useContacts';

export function ContactPanel({ contactId }: { contactId: string }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const contactQuery = useContact(contactId);
  return (
    <PanelLoader query={contactQuery} notFoundTitle={t('contacts.notFound')}>
      {(contact) => (
        <Panel
          title={formatContactName(contact)}
          subtitle={getSecondaryName(contact)}
          leading={<Avatar name={formatContactName(contact)} size={52} />}
          headerActions={<ContactMenu contact={contact} />}
          footer={
            <>
              <LogActivityButton contactId={contactId} />
              <Button
                label={t('common.edit')}
                icon="create-outline"
                variant="outlined"
                onPress={() => inspector.pushPanel('ContactForm', { contact })}
              />
            </>
          }
        >
          <PanelBody>
            <RecordTags entity="contact" record={contact} />
            <ContactActionTiles contact={contact} />
            <OpenFollowUps contactId={contactId} />
            <WriteBackBanner contactId={contactId} />
            <PositionBanner contact={contact} />
            <ContactDetailRows contact={contact} />
            <ContactVisitsCard contact={contact} />
            <ContactDealsSection contactId={contact.id} />
            <ActivityTimeline contactId={contactId} />
          </PanelBody>
        </Panel>
      )}
    </PanelLoader>
  );
}
