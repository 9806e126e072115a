import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { useStage } from '@/hooks/useStages';

export function StagePill({ stageId }: { stageId: string | null }): ReactNode {
  const stage = useStage(stageId);
  return stage && <Pill label={stage.name} color={stage.color} />;
}
