import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { createScale } from '@/domain/insights/chartNumbers';
import type { DealFigure } from '@/domain/insights/dealFigure';
import { useFigures } from './useFigures';

const BAR_SHAPE = { height: 10, rx: 5 };

export interface DealBar {
  label: string;
  color: string;
  figure: DealFigure;
}

interface Props {
  bars: DealBar[];
  /** Decides the length of the bars. */
  measure: 'value' | 'dealCount';
  /** Spreads the bars over the height of the card. */
  fill?: boolean;
}

/** A horizontal bar chart with each figure's count and value. */
export function DealBarList({ bars, measure, fill }: Props): ReactNode {
  const { t, formatMoney } = useI18n();
  const { colors } = useTheme();
  const { getDealButtonProps } = useFigures();
  const scaleMeasure = createScale(bars.map(({ figure }) => figure[measure]));
  return (
    <Column style={[styles.list, fill && styles.fill]}>
      {bars.map(({ label, color, figure }, index) => {
        const valueText = formatMoney(figure.value, figure.criteria.currency);
        const countText = t('deals.count', { count: figure.dealCount });
        return (
          <Touchable key={index} {...getDealButtonProps(label, figure)} style={styles.bar}>
            <Row justify="space-between" gap={4} wrap>
              <Text variant="secondaryStrong" numberOfLines={2} shrink>
                {label}
              </Text>
              <Row align="baseline">
                <Text variant="secondary" color="textMuted">
                  {measure === 'value' ? countText : valueText}
                </Text>
                <Text variant="bodyStrong">{measure === 'value' ? valueText : countText}</Text>
              </Row>
            </Row>
            <Svg width="100%" height={BAR_SHAPE.height}>
              <Rect {...BAR_SHAPE} width="100%" fill={colors.surfaceVariant} />
              <Rect
                {...BAR_SHAPE}
                width={`${Math.ceil(scaleMeasure(figure[measure]) * 100)}%`}
                fill={color}
              />
            </Svg>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -8 },
  fill: { flexGrow: 1 },
  bar: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
});
