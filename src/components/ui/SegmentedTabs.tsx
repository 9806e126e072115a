import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from './createStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  /** Set it inside a `Row`, whose whole width Yoga would otherwise give to the growing tabs. */
  fitsContent?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string | number>({
  options,
  value,
  fitsContent,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, !fitsContent && styles.growing]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'primary' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
  tab: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    paddingHorizontal: 2,
    paddingVertical: 4,
    borderRadius: RADIUS.input,
  },
  growing: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.button,
  },
  selected: { backgroundColor: colors.surfaceHigh },
}));
