import { memo, type ReactNode } from 'react';
import { OutcomeBadge } from '@/components/deals/OutcomeBadge';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { formatCustomerName } from '@/domain/contacts/names';
import { toLocalDate } from '@/domain/dates';
import { joinNonEmpty } from '@/domain/text';
import { useDealSelection } from '@/hooks/useDealSelection';
import { useLayout } from '@/hooks/useLayout';
import { usePipelineDeals } from '@/hooks/usePipeline';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';
import type { PipelineQuery } from '@/services/database/repositories/pipeline';

export function ClosedDealList({ query }: { query: PipelineQuery }): ReactNode {
  const { gutter } = useLayout();
  const dealsQuery = usePipelineDeals(query);
  return (
    <PagedList
      query={dealsQuery}
      contentStyle={{ paddingHorizontal: gutter }}
      emptyState={null}
      renderItem={(deal) => <ClosedDealCard deal={deal} />}
    />
  );
}

const ClosedDealCard = memo(function ClosedDealCard({ deal }: { deal: DealSummary }): ReactNode {
  const { formatMoney, formatRelativeDate } = useI18n();
  const { isSelected, openDeal } = useDealSelection(deal.id);
  return (
    <Card isSelected={isSelected} onPress={openDeal}>
      <Row gap={12}>
        <OutcomeBadge isWon={deal.status === 'won'} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {deal.title}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {joinNonEmpty([formatCustomerName(deal.contact), deal.lostReason])}
          </Text>
        </Column>
        <Column style={{ maxWidth: '40%' }}>
          <Text variant="bodyStrong" align="right">
            {formatMoney(deal.value, deal.currency)}
          </Text>
          <Text variant="secondary" color="textMuted" align="right">
            {deal.closedAt && formatRelativeDate(toLocalDate(new Date(deal.closedAt)))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});
