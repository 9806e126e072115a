import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch aria-label={row.title} value={value} disabled={disabled} onValueChange={onChange} />
      }
    />
  );
}
