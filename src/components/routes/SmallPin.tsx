import type { ReactNode } from 'react';
import { PinShape } from '@/components/map/PinShape';
import { Column } from '@/components/ui/Stack';
import { TOUCH_TARGET } from '@/constants/theme';

const PIN_SIZE = 32;

/** A pin that leaves the emphasis to the routes, in a touch target of full size. */
export function SmallPin({ color, isFaded }: { color: string; isFaded?: boolean }): ReactNode {
  return (
    <Column
      align="center"
      justify="flex-end"
      style={{ width: TOUCH_TARGET, height: TOUCH_TARGET, opacity: isFaded ? 0.55 : 1 }}
    >
      <PinShape color={color} size={PIN_SIZE} />
    </Column>
  );
}
