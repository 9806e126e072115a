import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { Button } from './Button';
import { type Option, OptionList } from './OptionList';
import { Sheet } from './Sheet';

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value[];
  /** Called after every tap, so the result of a filter is visible at once. */
  onChange: (value: Value[]) => void;
  onClose: () => void;
}

export function MultiSelectSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactNode {
  const { t } = useI18n();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('common.clear')}
            variant="outlined"
            disabled={value.length === 0}
            onPress={() => onChange([])}
          />
          <Button label={t('common.done')} fill onPress={onClose} />
        </>
      }
    >
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={value}
        onPress={(pressedValue) => onChange(xor(value, [pressedValue]))}
      />
    </Sheet>
  );
}
