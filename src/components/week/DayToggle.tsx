import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ColorDot } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getTint } from '@/components/ui/tint';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { type LocalDate, parseLocalDate } from '@/domain/dates';
import { getWeekdayColor } from './weekdayColors';

interface Props {
  date: LocalDate;
  isChecked: boolean;
  /** Marks a day that has routes or visits. Omit it to leave no room for the dot. */
  hasDot?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function DayToggle({ date, isChecked, hasDot, disabled, onPress }: Props): ReactNode {
  const { formatLongDate, formatNumber, formatWeekday } = useI18n();
  const theme = useTheme();
  const { textMuted, border, surface } = theme.colors;
  const tint = isChecked
    ? getTint(getWeekdayColor(date), theme)
    : { text: textMuted, border, background: surface };
  return (
    <Touchable
      role="checkbox"
      aria-label={formatLongDate(date)}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.toggle,
        { borderColor: tint.border, backgroundColor: tint.background },
        hasDot !== undefined && styles.withDot,
        disabled && styles.disabled,
      ]}
    >
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ color: tint.text }}
      >
        {formatWeekday(date)}
      </Text>
      <Text
        variant="title"
        maxFontSizeMultiplier={1.2}
        style={[{ color: tint.text }, !isChecked && styles.unchecked]}
      >
        {formatNumber(parseLocalDate(date).getDate())}
      </Text>
      {hasDot && <ColorDot color={tint.text} size={6} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  withDot: { minHeight: 64 },
  disabled: { opacity: 0.45 },
  unchecked: { textDecorationLine: 'line-through' },
});
