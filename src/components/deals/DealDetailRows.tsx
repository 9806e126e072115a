import type { ReactNode } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { Contact } from '@/domain/contacts/contact';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import type { Deal } from '@/domain/deals/deal';
import { joinNonEmpty } from '@/domain/text';
import { useMemberName } from '@/hooks/useMembers';
import { useStage } from '@/hooks/useStages';
import { ExpectedCloseRow } from './ExpectedCloseRow';

export function DealDetailRows({ deal, contact }: { deal: Deal; contact: Contact }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const ownerName = useMemberName(deal.ownerId);
  const stage = useStage(deal.stageId);
  return (
    <Column gap={4}>
      <DetailRow
        icon="person-outline"
        label={formatContactName(contact)}
        note={joinNonEmpty([getSecondaryName(contact), contact.address?.city])}
        onPress={() => inspector.pushPanel('Contact', { contactId: contact.id })}
      />
      {deal.status !== 'open' && stage && (
        <DetailRow icon="albums-outline" label={stage.name} note={t('deals.fields.stage')} />
      )}
      {(deal.status === 'open' || deal.expectedClose !== null) && <ExpectedCloseRow deal={deal} />}
      {ownerName !== null && (
        <DetailRow icon="briefcase-outline" label={ownerName} note={t('deals.fields.owner')} />
      )}
    </Column>
  );
}
