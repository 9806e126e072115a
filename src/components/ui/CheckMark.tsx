import type { ReactNode } from 'react';
import { Icon } from './Icon';

/** The indicator of a row that has the checkbox role. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textMuted" />
  );
}
