import type { ReactNode } from 'react';
import { IconBadge } from '@/components/ui/IconBadge';
import type { DealOutcome } from '@/domain/deals/transitions';

export function OutcomeBadge({ status }: Pick<DealOutcome, 'status'>): ReactNode {
  return status === 'won' ? (
    <IconBadge icon="trophy" tone="success" size={40} />
  ) : (
    <IconBadge icon="close" tone="error" size={40} />
  );
}
