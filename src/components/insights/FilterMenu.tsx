import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Menu } from '@/components/ui/Menu';

interface Props<Value> {
  label: string;
  icon: IconName;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterMenu<Value>({
  label,
  icon,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <Menu
      items={options.map((option) => ({
        label: option.label,
        isSelected: option.value === value,
        onPress: () => onChange(option.value),
      }))}
      renderAnchor={(openMenu) => (
        <Chip label={label} icon={icon} trailingIcon="chevron-down" onPress={openMenu} />
      )}
    />
  );
}
