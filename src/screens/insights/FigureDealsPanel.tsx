import type { ReactNode } from 'react';
import { CompactDealCard } from '@/components/deals/CompactDealCard';
import { FigurePanel } from '@/components/insights/FigurePanel';
import { useFigures } from '@/components/insights/useFigures';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { formatCustomerName } from '@/domain/contacts/names';
import { toLocalDate } from '@/domain/dates';
import type { DealCriteria } from '@/domain/insights/dealFigure';
import { joinNonEmpty } from '@/domain/text';
import { useFigureDeals } from '@/hooks/useInsights';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';

interface Props {
  title: string;
  criteria: DealCriteria;
}

export function FigureDealsPanel({ title, criteria }: Props): ReactNode {
  const { formatDate, formatMoney, formatPercent } = useI18n();
  const { pushPanel } = useInspector();
  const { describeDeals } = useFigures();
  const { totalQuery, listQuery } = useFigureDeals(criteria);

  function describeDeal(deal: DealSummary): string {
    const date = deal.closedAt ? toLocalDate(new Date(deal.closedAt)) : deal.expectedClose;
    const details = joinNonEmpty([
      formatMoney(deal.value, deal.currency),
      deal.status === 'open' ? formatPercent(deal.probability) : null,
      date && formatDate(date),
    ]);
    return `${details}\n${formatCustomerName(deal.contact)}`;
  }

  return (
    <FigurePanel
      title={title}
      range={criteria.closedRange}
      memberId={criteria.ownerId}
      totalText={totalQuery.data && joinNonEmpty(describeDeals(totalQuery.data))}
      listQuery={listQuery}
      renderItem={(deal) => (
        <CompactDealCard
          deal={deal}
          description={describeDeal(deal)}
          warning={deal.lostReason ?? undefined}
          onPress={() => pushPanel('Deal', { dealId: deal.id })}
        />
      )}
    />
  );
}
