import { differenceInMinutes } from 'date-fns';
import { type Activity, isPlanned } from '@/domain/activities/activity';
import { updateStop } from '@/domain/routes/stopEdits';
import { getCurrentDate, runTransaction, type WorkspaceStore } from '../workspaceStore';
import { updateActivity } from './activities';
import { updateRoute } from './routes';
import { listVisits } from './routeVisits';

/** Returns today's visit to the contact that the user scheduled ahead, which a check-in completes. */
export async function findScheduledVisit(
  store: WorkspaceStore,
  contactId: string,
): Promise<Activity | undefined> {
  const today = getCurrentDate(store);
  const visits = await listVisits(store, {
    ownerId: store.userId,
    firstDate: today,
    lastDate: today,
  });
  return visits.find(
    (visit) => visit.contactId === contactId && differenceInMinutes(visit.at, visit.createdAt) > 0,
  );
}

/** Marks the stop of `visit` as visited. A visit scheduled for later moves to the current time. */
export function completeCheckIn(
  store: WorkspaceStore,
  { routeId, visit }: { routeId: string; visit: Activity },
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const currentTime = store.getDeviceTime();
    if (isPlanned(visit, currentTime)) {
      await updateActivity(transaction, {
        id: visit.id,
        changes: { at: new Date(currentTime).toISOString() },
      });
    }
    await updateRoute(transaction, {
      id: routeId,
      edit: (plan) => updateStop(plan, visit.contactId, { status: 'visited' }),
    });
  });
}
