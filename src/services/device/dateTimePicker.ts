import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  locale: string;
  accentColor: string;
  isDark: boolean;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePickerAdapter {
  /** A dialog calls `onChange` once, on confirmation. An inline picker calls it on every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
