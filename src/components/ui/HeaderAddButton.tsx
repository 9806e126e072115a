import type { ReactNode } from 'react';
import { type Action, Button } from './Button';
import { IconButton } from './IconButton';

export function HeaderAddButton({
  hasLabel,
  ...action
}: Action & { hasLabel: boolean }): ReactNode {
  return hasLabel ? (
    <Button {...action} icon="add" />
  ) : (
    <IconButton {...action} icon="add" color="onPrimary" background="primary" />
  );
}
