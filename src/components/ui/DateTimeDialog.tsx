import { type ReactNode, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';

interface Props {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  onSelect: (value: Date) => void;
  onClose: () => void;
}

export function DateTimeDialog({ title, mode, initialValue, onSelect, onClose }: Props): ReactNode {
  const { t, locale } = useI18n();
  const { colors, isDark } = useTheme();
  const { Picker, presentation } = useAdapters().dateTimePicker;
  const [value, setValue] = useState(initialValue);

  // Android reopens its dialog whenever a callback changes identity.
  const onDismiss = useLatestCallback(onClose);
  const confirmValue = useLatestCallback((selectedValue: Date) => {
    onClose();
    onSelect(selectedValue);
  });

  const pickerProps = { mode, value, locale, isDark, accentColor: colors.primary, onDismiss };
  if (presentation === 'dialog') {
    return <Picker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} fill onPress={() => confirmValue(value)} />}
      onClose={onClose}
    >
      <Column align="center">
        <Picker {...pickerProps} onChange={setValue} />
      </Column>
    </Sheet>
  );
}
