import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import type { AgendaFilter } from '@/domain/today/agenda';
import { useRecentActivityCounts } from '@/hooks/useAgenda';

const MAX_BAR_HEIGHT = 52;

/** A bar chart of the activities on each of the last seven days. */
export function RecentActivityCard({ filter }: { filter: AgendaFilter }): ReactNode {
  const { t, formatNumber, formatWeekday, formatLongDate } = useI18n();
  const styles = useStyles();
  const dateCounts = useRecentActivityCounts(filter).data ?? [];
  const maxCount = Math.max(1, ...dateCounts.map(({ count }) => count));

  return (
    <Card style={styles.card}>
      <Row justify="space-between" wrap>
        <Text variant="sectionLabel" color="textMuted">
          {t('today.recentActivity.title')}
        </Text>
        {dateCounts.length > 0 && (
          <Text variant="bodyStrong">
            {t('today.recentActivity.total', { count: sumBy(dateCounts, ({ count }) => count) })}
          </Text>
        )}
      </Row>
      <Row align="flex-end" gap={6}>
        {dateCounts.map(({ date, count }) => {
          const isToday = date === filter.today;
          const color = isToday ? 'primary' : 'textMuted';
          const height = (count / maxCount) * MAX_BAR_HEIGHT;
          return (
            <Column
              key={date}
              accessible
              role="img"
              aria-label={t('today.recentActivity.day', { date: formatLongDate(date), count })}
              align="center"
              gap={4}
              fill
            >
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {formatNumber(count)}
              </Text>
              <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {formatWeekday(date)}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 8,
    padding: 16,
  },
  bar: {
    width: '100%',
    maxWidth: 44,
    minHeight: 4,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.avatar,
  },
  todayBar: { backgroundColor: colors.primary },
}));
