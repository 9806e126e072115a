import type { ReactNode } from 'react';
import { ActivityTimeline } from '@/components/activities/ActivityTimeline';
import { LogActivityButton } from '@/components/activities/LogActivityButton';
import { OpenFollowUps } from '@/components/activities/OpenFollowUps';
import { ContactActionTiles } from '@/components/contacts/ContactActionTiles';
import { DealDetailRows } from '@/components/deals/DealDetailRows';
import { DealStatusCard } from '@/components/deals/DealStatusCard';
import { RecordTags } from '@/components/tags/RecordTags';
import { Button } from '@/components/ui/Button';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { Panel, PanelBody, PanelLoader } from '@/components/ui/Panel';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { formatCustomerName } from '@/domain/contacts/names';
import { getCoordinates } from '@/domain/geo/coordinates';
import { useContact } from '@/hooks/useContacts';
import { useDealActions } from '@/hooks/useDealActions';
import { useDeal } from '@/hooks/useDeals';
import { useMapNavigation } from '@/hooks/useMapNavigation';

export function DealPanel({ dealId }: { dealId: string }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const { showOnMap } = useMapNavigation();
  const { deleteDeal } = useDealActions();
  const dealQuery = useDeal(dealId);
  const contact = useContact(dealQuery.data?.contactId ?? null).data;
  const coordinates = contact && getCoordinates(contact);
  return (
    <PanelLoader query={dealQuery} notFoundTitle={t('deals.notFound')}>
      {(deal) => (
        <Panel
          title={deal.title}
          subtitle={contact && formatCustomerName(contact)}
          headerActions={
            <OverflowMenu
              items={[
                coordinates && {
                  label: t('contacts.actions.showOnMap'),
                  icon: 'map-outline',
                  onPress: () => showOnMap(coordinates),
                },
                {
                  label: t('common.delete'),
                  icon: 'trash-outline',
                  isDestructive: true,
                  onPress: () => deleteDeal(deal, inspector.popPanel),
                },
              ]}
            />
          }
          footer={
            <>
              <LogActivityButton contactId={deal.contactId} dealId={deal.id} />
              <Button
                label={t('common.edit')}
                icon="create-outline"
                variant="outlined"
                onPress={() => inspector.pushPanel('DealForm', { deal })}
              />
            </>
          }
        >
          <PanelBody>
            <RecordTags entity="deal" record={deal} />
            <DealStatusCard deal={deal} />
            {contact && <ContactActionTiles contact={contact} dealId={deal.id} />}
            <OpenFollowUps contactId={deal.contactId} dealId={deal.id} />
            {contact && <DealDetailRows deal={deal} contact={contact} />}
            <ActivityTimeline contactId={deal.contactId} dealId={deal.id} />
          </PanelBody>
        </Panel>
      )}
    </PanelLoader>
  );
}
