import type { ReactNode } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { Contact } from '@/domain/contacts/contact';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import { countDaysBetween } from '@/domain/dates';
import type { Deal } from '@/domain/deals/deal';
import { joinNonEmpty } from '@/domain/text';
import { useMemberName } from '@/hooks/useMembers';
import { useStage } from '@/hooks/useStages';
import { useToday } from '@/hooks/useToday';

export function DealDetailRows({ deal, contact }: { deal: Deal; contact: Contact }): ReactNode {
  const { t, formatDate } = useI18n();
  const inspector = useInspector();
  const today = useToday();
  const ownerName = useMemberName(deal.ownerId);
  const stage = useStage(deal.stageId);
  const overdueDayCount =
    deal.status === 'open' ? countDaysBetween(deal.expectedClose ?? today, today) : 0;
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
      {deal.expectedClose !== null && (
        <DetailRow
          icon="calendar-outline"
          label={formatDate(deal.expectedClose)}
          note={
            overdueDayCount > 0
              ? t('deals.pastExpectedClose', { count: overdueDayCount })
              : t('deals.fields.expectedClose')
          }
        />
      )}
      {ownerName !== null && (
        <DetailRow icon="briefcase-outline" label={ownerName} note={t('deals.fields.owner')} />
      )}
    </Column>
  );
}
