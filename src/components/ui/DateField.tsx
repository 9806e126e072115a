import { type ReactNode, useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import {
  type LocalDate,
  type LocalTime,
  parseLocalDate,
  toLocalDate,
  toLocalTime,
} from '@/domain/dates';
import { DateTimeDialog } from './DateTimeDialog';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** No time zone changes its offset on this date, so every wall-clock time exists on it. */
const TIME_REFERENCE_DATE = '2025-01-15';

interface Props<Value> extends FieldProps {
  value: Value | null;
  /** Where the picker opens while the field is empty. Defaults to now. */
  suggestion?: Date | null;
  onChange: (value: Value) => void;
  onClear?: () => void;
}

export function DateField({ value, onChange, ...field }: Props<LocalDate>): ReactNode {
  return (
    <DateTimeField
      {...field}
      mode="date"
      value={value ? parseLocalDate(value) : null}
      onChange={(date) => onChange(toLocalDate(date))}
    />
  );
}

export function TimeField({ value, onChange, ...field }: Props<LocalTime>): ReactNode {
  return (
    <DateTimeField
      {...field}
      mode="time"
      value={value ? parseLocalDate(TIME_REFERENCE_DATE, value) : null}
      onChange={(date) => onChange(toLocalTime(date))}
    />
  );
}

function DateTimeField({
  mode,
  value,
  suggestion,
  onChange,
  ...field
}: Props<Date> & { mode: 'date' | 'time' }): ReactNode {
  const { formatRelativeDate, formatTime } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={
          value && (mode === 'date' ? formatRelativeDate(toLocalDate(value)) : formatTime(value))
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          title={field.label}
          mode={mode}
          initialValue={value ?? suggestion ?? new Date()}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
