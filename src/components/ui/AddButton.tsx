import type { ReactNode } from 'react';
import type { Action } from './Button';
import { IconButton } from './IconButton';

export const ADD_BUTTON_SIZE = 56;

export function AddButton({ label, icon = 'add', onPress }: Action): ReactNode {
  return (
    <IconButton
      icon={icon}
      label={label}
      color="onPrimary"
      background="primary"
      size={ADD_BUTTON_SIZE}
      isFloating
      onPress={onPress}
    />
  );
}
