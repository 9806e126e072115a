import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OutcomeBadge } from '@/components/deals/OutcomeBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import type { ClosedDealInsights } from '@/domain/insights/closedDeals';
import { ChartCard, EmptyChart } from './ChartCard';
import { useFigures } from './useFigures';
import { WinRateRing } from './WinRateRing';

const OUTCOMES = ['won', 'lost'] as const;

export function OutcomesCard({ insights }: { insights: ClosedDealInsights }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { getDealButtonProps } = useFigures();

  function renderOutcome(outcome: 'won' | 'lost'): ReactNode {
    const figure = insights[outcome];
    return (
      <Touchable
        key={outcome}
        {...getDealButtonProps(t(`insights.outcomes.${outcome}`), figure)}
        style={styles.outcome}
      >
        <OutcomeBadge isWon={outcome === 'won'} />
        <Column>
          <Text variant="secondaryStrong" color={outcome === 'won' ? 'success' : 'error'}>
            {t(`deals.status.${outcome}`)}
          </Text>
          <Text variant="title">{formatMoney(figure.value, figure.criteria.currency)}</Text>
          <Text variant="secondary" color="textMuted">
            {t('deals.count', { count: figure.dealCount })}
          </Text>
        </Column>
      </Touchable>
    );
  }

  return (
    <ChartCard title={t('insights.outcomes.title')}>
      {insights.winRate === null ? (
        <EmptyChart icon="trophy-outline" message={t('insights.outcomes.empty')} />
      ) : (
        <Row justify="space-evenly" wrap style={styles.content}>
          <WinRateRing winRate={insights.winRate} closedDeals={insights.total} />
          <Column gap={4}>{OUTCOMES.map(renderOutcome)}</Column>
        </Row>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignContent: 'center' },
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    borderRadius: RADIUS.button,
  },
});
