import { type ReactNode, useState } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';

interface Props<Value> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its value and opens the list of alternatives. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
