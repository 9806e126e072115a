import type { Activity, ActivityFields } from '@/domain/activities/activity';
import { createRecord, deleteRecords, restoreRecords, updateRecords } from '../recordWrites';
import type { WorkspaceStore } from '../workspaceStore';

export type NewActivity = Pick<ActivityFields, 'contactId' | 'type'> & Partial<ActivityFields>;

export interface ActivityUpdate {
  id: string;
  changes: Partial<ActivityFields>;
}

export function createActivity(store: WorkspaceStore, activity: NewActivity): Promise<Activity> {
  return createRecord(store, 'activity', {
    dealId: null,
    at: new Date(store.getDeviceTime()).toISOString(),
    note: '',
    followUpDue: null,
    followUpDone: false,
    authorId: store.userId,
    ...activity,
  });
}

/** Setting `followUpDue` reopens a completed follow-up. */
export function updateActivity(
  store: WorkspaceStore,
  { id, changes }: ActivityUpdate,
): Promise<void> {
  const edit = changes.followUpDue === undefined ? changes : { followUpDone: false, ...changes };
  return updateRecords(store, 'activity', [id], edit);
}

export function deleteActivity(store: WorkspaceStore, id: string): Promise<void> {
  return deleteRecords(store, 'activity', [id]);
}

export function restoreActivity(store: WorkspaceStore, id: string): Promise<void> {
  return restoreRecords(store, 'activity', [id]);
}
