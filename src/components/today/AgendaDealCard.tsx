import type { ReactNode } from 'react';
import { CompactDealCard } from '@/components/deals/CompactDealCard';
import { useI18n } from '@/context/I18nContext';
import { useInspectedId, useInspector } from '@/context/InspectorContext';
import { formatCustomerName } from '@/domain/contacts/names';
import { countDaysBetween } from '@/domain/dates';
import { countIdleDays } from '@/domain/deals/followUpStatus';
import { joinNonEmpty } from '@/domain/text';
import { useToday } from '@/hooks/useToday';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';

export function AgendaDealCard({ deal }: { deal: DealSummary }): ReactNode {
  const { t, formatMoney } = useI18n();
  const inspector = useInspector();
  const inspectedId = useInspectedId('dealId');
  const today = useToday();
  const daysPastClose = countDaysBetween(deal.expectedClose ?? today, today);
  const reason =
    daysPastClose > 0
      ? t('today.pastCloseDate', { count: daysPastClose })
      : t('today.idle', { count: countIdleDays(deal.lastActivityAt, today) });

  return (
    <CompactDealCard
      deal={deal}
      description={joinNonEmpty([
        formatCustomerName(deal.contact),
        formatMoney(deal.value, deal.currency),
      ])}
      warning={reason}
      isSelected={deal.id === inspectedId}
      onPress={() => inspector.openPanel('Deal', { dealId: deal.id })}
    />
  );
}
