import type { ReactNode } from 'react';
import { FONTS } from '@/constants/theme';
import { parseLocalDate, toLocalDate, toLocalTime } from '@/domain/dates';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

export function BrowserDateTimePicker({
  mode,
  value,
  accentColor,
  isDark,
  onChange,
}: DateTimePickerProps): ReactNode {
  const parseInput = (text: string): Date =>
    mode === 'date' ? parseLocalDate(text) : parseLocalDate(toLocalDate(value), text);
  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={mode === 'date' ? toLocalDate(value) : toLocalTime(value)}
      onChange={({ target }) => target.value && onChange(parseInput(target.value))}
      style={{
        margin: 16,
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 12,
        background: 'none',
        font: `20px ${FONTS.medium}`,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
