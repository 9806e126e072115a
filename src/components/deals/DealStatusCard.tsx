import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { Deal } from '@/domain/deals/deal';
import { calculateWeightedValue } from '@/domain/pipeline/totals';
import { joinNonEmpty } from '@/domain/text';
import { useDealActions } from '@/hooks/useDealActions';
import { LostReasonSheet } from './LostReasonSheet';
import { OutcomeBadge } from './OutcomeBadge';
import { formatOutcome } from './outcomeText';
import { StageProgressBar } from './StageProgressBar';

/** The deal's value and progress, with the actions that move, close and reopen it. */
export function DealStatusCard({ deal }: { deal: Deal }): ReactNode {
  const i18n = useI18n();
  const { t, formatMoney, formatPercent } = i18n;
  const { moveDeal, closeDeal, reopenDeal } = useDealActions();
  const [isLostSheetOpen, setIsLostSheetOpen] = useState(false);
  const weightedAmount = formatMoney(calculateWeightedValue(deal), deal.currency);
  return (
    <Card style={{ padding: 16 }}>
      <Text variant="metric" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(deal.value, deal.currency)}
      </Text>
      <Text variant="secondary" color="textMuted">
        {joinNonEmpty([
          t('deals.probability', { percent: formatPercent(deal.probability) }),
          deal.status === 'open' ? t('deals.weightedValue', { amount: weightedAmount }) : null,
        ])}
      </Text>
      {deal.status === 'open' ? (
        <>
          <StageProgressBar stageId={deal.stageId} onChange={(stage) => moveDeal(deal, stage)} />
          <Row align="stretch" wrap>
            <Button
              label={t('deals.actions.markWon')}
              icon="trophy-outline"
              variant="tonal"
              isCompact
              fill
              onPress={() => closeDeal(deal, { status: 'won' })}
            />
            <Button
              label={t('deals.actions.markLost')}
              icon="close-circle-outline"
              variant="destructiveTonal"
              isCompact
              fill
              onPress={() => setIsLostSheetOpen(true)}
            />
          </Row>
        </>
      ) : (
        <Row gap={12} style={{ marginTop: 12 }}>
          <OutcomeBadge isWon={deal.status === 'won'} />
          <Column fill>
            <Text variant="bodyStrong">{formatOutcome(i18n, deal)}</Text>
            {deal.lostReason ? (
              <Text variant="secondary" color="textMuted">
                {deal.lostReason}
              </Text>
            ) : null}
          </Column>
          <Button
            label={t('deals.actions.reopen')}
            variant="outlined"
            isCompact
            style={{ maxWidth: '45%' }}
            onPress={() => reopenDeal(deal)}
          />
        </Row>
      )}
      {isLostSheetOpen && (
        <LostReasonSheet
          onSubmit={(lostReason) => closeDeal(deal, { status: 'lost', lostReason })}
          onClose={() => setIsLostSheetOpen(false)}
        />
      )}
    </Card>
  );
}
