import type { Stage } from '@/domain/stages/stage';
import { isActiveRecord } from '../conditions';
import { stages } from '../schema/stages';
import type { WorkspaceStore } from '../workspaceStore';

export function listStages(store: WorkspaceStore): Promise<Stage[]> {
  return store.database.orm
    .select()
    .from(stages)
    .where(isActiveRecord(store, stages))
    .orderBy(stages.order, stages.id);
}
