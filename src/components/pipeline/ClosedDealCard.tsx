import { memo, type ReactNode } from 'react';
import { OutcomeBadge } from '@/components/deals/OutcomeBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { formatCustomerName } from '@/domain/contacts/names';
import { toLocalDate } from '@/domain/dates';
import { joinNonEmpty } from '@/domain/text';
import { useDealSelection } from '@/hooks/useDealSelection';
import { useLayout } from '@/hooks/useLayout';
import { useMemberName } from '@/hooks/useMembers';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';

export const ClosedDealCard = memo(function ClosedDealCard({
  deal,
}: {
  deal: DealSummary;
}): ReactNode {
  const { formatMoney, formatRelativeDate } = useI18n();
  const { isPhone, hasLargeText } = useLayout();
  const { isSelected, openDeal } = useDealSelection(deal.id);
  const ownerName = useMemberName(deal.ownerId);
  const isStacked = isPhone && hasLargeText;
  const valueAndDate = (
    <Column align={isStacked ? 'flex-start' : 'flex-end'} style={!isStacked && { maxWidth: '40%' }}>
      <Text variant="bodyStrong">{formatMoney(deal.value, deal.currency)}</Text>
      <Text variant="secondary" color="textMuted">
        {deal.closedAt && formatRelativeDate(toLocalDate(new Date(deal.closedAt)))}
      </Text>
    </Column>
  );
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
          {isStacked && valueAndDate}
        </Column>
        {!isStacked && valueAndDate}
        {ownerName !== null && !isPhone && <Avatar name={ownerName} size={32} />}
      </Row>
    </Card>
  );
});
