import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/components/ui/createStyles';
import { ColorDot } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import type { DealTotals } from '@/domain/pipeline/totals';
import type { Stage } from '@/domain/stages/stage';
import { joinNonEmpty } from '@/domain/text';
import { useAmountFormatter } from '@/hooks/useAmountFormatter';

interface Props {
  stage: Stage;
  totals: DealTotals | undefined;
}

export function ColumnHeader({ stage, totals }: Props): ReactNode {
  const { t, formatNumber } = useI18n();
  const formatAmounts = useAmountFormatter();
  const styles = useStyles();
  const dealCount = totals?.dealCount ?? 0;
  return (
    <Column gap={2} style={styles.header}>
      <Row>
        <ColorDot color={stage.color} size={10} />
        <Text
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          role="heading"
          variant="bodyStrong"
          numberOfLines={2}
          fill
        >
          {stage.name}
        </Text>
        <View style={styles.count}>
          <Text
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            variant="caption"
            aria-label={t('deals.count', { count: dealCount })}
          >
            {formatNumber(dealCount)}
          </Text>
        </View>
      </Row>
      <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} variant="secondary" color="textMuted">
        {joinNonEmpty(formatAmounts(totals?.value))}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 12 },
  count: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surface,
  },
}));
