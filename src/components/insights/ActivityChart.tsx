import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { parseLocalDate } from '@/domain/dates';
import type { ActivityBreakdown, ActivityInsights } from '@/domain/insights/activityCounts';
import { createScale } from '@/domain/insights/chartNumbers';
import { AuthorHeaderCell, AuthorWeekCell } from './AuthorCells';
import { ChartLabel } from './ChartLabel';
import { ColumnBar } from './ColumnBar';
import { useFigures } from './useFigures';

const MAX_BAR_HEIGHT = 96;
const LABELS_HEIGHT = 72;
const MAX_WEEKS_PER_QUARTER = 14;

/** A bar for each week, above a row for each member if there are several. */
export function ActivityChart({ insights }: { insights: ActivityInsights }): ReactNode {
  const { formatMonth, formatNumber } = useI18n();
  const { colors } = useTheme();
  const { getActivityButtonProps } = useFigures();
  const [chartWidth, setChartWidth] = useState(0);
  const { weeks, authors } = insights;
  const hasAuthorRows = authors.length > 1;
  const weekWidth = Math.max(TOUCH_TARGET, chartWidth / weeks.length);
  const scaleWeekCount = createScale(weeks.map((week) => week.activityCount));
  const scaleAuthorCount = createScale(
    weeks.flatMap((week) => week.authors.map((figure) => figure.activityCount)),
  );

  function renderWeek(week: ActivityBreakdown): ReactElement {
    const { firstDate } = week.criteria.range;
    const height = scaleWeekCount(week.activityCount) * MAX_BAR_HEIGHT;
    return (
      <View style={{ width: weekWidth }}>
        <Touchable {...getActivityButtonProps(week)} style={styles.bar}>
          <ChartLabel color={height > 0 ? 'text' : 'textMuted'}>
            {formatNumber(week.activityCount)}
          </ChartLabel>
          <ColumnBar layers={[{ height, color: colors.primary }]} />
          <Column>
            <ChartLabel color="textMuted">{formatMonth(firstDate)}</ChartLabel>
            <ChartLabel color="textMuted">
              {formatNumber(parseLocalDate(firstDate).getDate())}
            </ChartLabel>
          </Column>
        </Touchable>
        {hasAuthorRows &&
          week.authors.map((figure) => (
            <AuthorWeekCell
              key={figure.authorId}
              figure={figure}
              intensity={scaleAuthorCount(figure.activityCount)}
            />
          ))}
      </View>
    );
  }

  return (
    <Row gap={0} align="flex-end">
      {hasAuthorRows && (
        <Column>
          {authors.map((figure) => (
            <AuthorHeaderCell key={figure.authorId} figure={figure} />
          ))}
        </Column>
      )}
      <Column fill onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}>
        {/* The list is inverted so that it opens at the latest week, on the right. */}
        <FlatList
          horizontal
          inverted
          data={[...weeks].reverse()}
          initialNumToRender={MAX_WEEKS_PER_QUARTER}
          keyExtractor={(week) => week.criteria.range.firstDate}
          renderItem={({ item }) => renderWeek(item)}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: MAX_BAR_HEIGHT + LABELS_HEIGHT,
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 4,
    borderRadius: RADIUS.badge,
  },
});
