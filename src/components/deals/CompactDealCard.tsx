import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { Deal } from '@/domain/deals/deal';
import { joinNonEmpty } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';
import { DealStatusPill } from './DealStatusPill';

interface Props {
  deal: Pick<Deal, 'title' | 'value' | 'currency' | 'probability' | 'status' | 'stageId'>;
  /** Replaces the value and the probability. */
  description?: string;
  /** Why the deal needs attention. */
  warning?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function CompactDealCard({
  deal,
  description,
  warning,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { formatMoney, formatPercent } = useI18n();
  const { hasLargeText } = useLayout();
  const probability = deal.status === 'open' ? formatPercent(deal.probability) : null;
  return (
    <Card isSelected={isSelected} onPress={onPress}>
      <Row gap={12}>
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {deal.title}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {description ?? joinNonEmpty([formatMoney(deal.value, deal.currency), probability])}
          </Text>
          {warning ? (
            <Text variant="secondaryStrong" color="warning">
              {warning}
            </Text>
          ) : null}
          {hasLargeText && (
            <Row>
              <DealStatusPill deal={deal} />
            </Row>
          )}
        </Column>
        {!hasLargeText && <DealStatusPill deal={deal} />}
      </Row>
    </Card>
  );
}
