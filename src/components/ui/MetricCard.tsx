import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '@/constants/theme';
import { createStyles } from './createStyles';
import { Column } from './Stack';
import { Text } from './Text';

/** A value with more characters is shown one text size smaller. */
const MAX_FULL_SIZE_LENGTH = 12;

interface Props {
  label: string;
  /** The first is shown large, and the others beside it. */
  values: string[];
  /** Gives the screen's main metric the brand color. */
  isHero?: boolean;
  isCompact?: boolean;
}

/** Shares the width of a `Row` with the other metrics. */
export function MetricCard({ label, values, isHero, isCompact }: Props): ReactNode {
  const styles = useStyles();
  const [mainValue = '', ...otherValues] = values;
  const fullVariant = isCompact ? 'title' : 'metric';
  const reducedVariant = isCompact ? 'bodyStrong' : 'title';
  const mutedColor = isHero ? 'onBrandMuted' : 'textMuted';
  return (
    <Column
      role="group"
      aria-label={label}
      gap={2}
      fill
      style={[styles.card, isHero && styles.hero, isCompact && styles.compact]}
    >
      {isHero && !isCompact && <View style={styles.ring} />}
      <Text
        variant="secondaryStrong"
        color={mutedColor}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
      <View style={styles.values}>
        <Text
          variant={mainValue.length > MAX_FULL_SIZE_LENGTH ? reducedVariant : fullVariant}
          color={isHero ? 'onBrand' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {mainValue}
        </Text>
        {otherValues.map((value) => (
          <Text
            key={value}
            variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
            color={mutedColor}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {value}
          </Text>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    paddingHorizontal: 20,
    paddingVertical: 16,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  hero: { borderColor: colors.brand, backgroundColor: colors.brand },
  compact: { paddingHorizontal: 12, paddingVertical: 8 },
  ring: {
    position: 'absolute',
    top: -32,
    right: -48,
    width: 168,
    height: 168,
    borderWidth: 16,
    borderColor: colors.onBrand,
    borderRadius: RADIUS.round,
    opacity: 0.08,
  },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
}));
