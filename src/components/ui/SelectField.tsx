import { type ReactNode, useState } from 'react';
import type { FieldProps } from './Field';
import { type Option, OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

interface Props<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClear?: () => void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...field} valueText={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
