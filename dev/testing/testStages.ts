import type { Stage } from '@/domain/stages/stage';
import { listStages } from '@/services/database/repositories/stages';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

export async function getStageByName(store: WorkspaceStore, name: string): Promise<Stage> {
  const stage = (await listStages(store)).find((candidate) => candidate.name === name);
  if (!stage) {
    throw new Error(`no stage has the name ${name}`);
  }
  return stage;
}
