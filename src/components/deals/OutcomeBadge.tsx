import type { ReactNode } from 'react';
import { IconBadge } from '@/components/ui/IconBadge';

export function OutcomeBadge({ isWon }: { isWon: boolean }): ReactNode {
  return (
    <IconBadge
      icon={isWon ? 'trophy' : 'trending-down'}
      tone={isWon ? 'success' : 'error'}
      size={40}
    />
  );
}
