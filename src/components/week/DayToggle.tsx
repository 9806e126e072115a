import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getWeekdayColor } from './weekdayColors';
import { ColorDot } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getTint } from '@/components/ui/tint';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { parseLocalDate } from '@/domain/dates';
import { hasRecords, type WeekDay } from '@/domain/week/week';

interface Props {
  day: WeekDay;
  isShown: boolean;
  onPress: () => void;
}

/** Shows or hides one day. A dot marks a day that has routes or visits. */
export function DayToggle({ day, isShown, onPress }: Props): ReactNode {
  const { formatLongDate, formatNumber, formatWeekday } = useI18n();
  const theme = useTheme();
  const { textMuted, border, surface } = theme.colors;
  const tint = isShown
    ? getTint(getWeekdayColor(day.date), theme)
    : { text: textMuted, border, background: surface };
  return (
    <Touchable
      role="checkbox"
      aria-label={formatLongDate(day.date)}
      aria-checked={isShown}
      onPress={() => onPress()}
      style={[styles.toggle, { borderColor: tint.border, backgroundColor: tint.background }]}
    >
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ color: tint.text }}
      >
        {formatWeekday(day.date)}
      </Text>
      <Text
        variant="title"
        maxFontSizeMultiplier={1.2}
        style={[{ color: tint.text }, !isShown && styles.hidden]}
      >
        {formatNumber(parseLocalDate(day.date).getDate())}
      </Text>
      {hasRecords(day) && <ColorDot color={tint.text} size={6} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  hidden: { textDecorationLine: 'line-through' },
});
