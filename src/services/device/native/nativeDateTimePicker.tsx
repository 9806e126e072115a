import DateTimePicker from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerAdapter, DateTimePickerProps } from '../dateTimePicker';

function IosPicker({
  mode,
  value,
  locale,
  accentColor,
  isDark,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={locale}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      is24Hour={getCalendars()[0].uses24hourClock ?? undefined}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDateTimePicker: DateTimePickerAdapter =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: IosPicker }
    : { presentation: 'dialog', Picker: memo(AndroidPicker) };
