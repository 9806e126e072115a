import { addMinutes } from 'date-fns';
import { and, count, eq, gt, gte, inArray, type SQL, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { DateCount } from '@/domain/activities/activity';
import { type LocalDate, toLocalDate } from '@/domain/dates';
import {
  APPOINTMENT_LEAD_MINUTES,
  MAX_SCHEDULED_REMINDERS,
  MAX_SEPARATE_FOLLOW_UPS,
  type ReminderSources,
} from '@/domain/reminders/reminders';
import { activities } from '../schema/activities';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';
import {
  IS_OPEN_FOLLOW_UP,
  isVisibleActivity,
  listAppointments,
  listFollowUps,
} from './activityList';

/** Reads the user's own next appointments and follow-ups. */
export async function loadReminderSources(
  store: WorkspaceStore,
  now: Date,
): Promise<ReminderSources> {
  const isOwnActivity = eq(activities.authorId, store.userId);
  const earliestStart = addMinutes(now, APPOINTMENT_LEAD_MINUTES).toISOString();
  const followUpCounts = await countFollowUpsByDate(
    store,
    and(isOwnActivity, gte(activities.followUpDue, toLocalDate(now))),
  );
  const [summarizedDates, otherDates] = partition(
    followUpCounts,
    (entry) => entry.count > MAX_SEPARATE_FOLLOW_UPS,
  );
  const isOnOtherDate = inArray(
    activities.followUpDue,
    otherDates.map(({ date }) => date),
  );

  return {
    workspaceId: store.workspaceId,
    appointments: await listAppointments(
      store,
      and(isOwnActivity, gt(activities.at, earliestStart)),
    ),
    separateFollowUps: await listFollowUps(store, and(isOwnActivity, isOnOtherDate)),
    summarizedDates,
  };
}

function countFollowUpsByDate(
  store: WorkspaceStore,
  condition: SQL | undefined,
): Promise<DateCount[]> {
  return store.database.orm
    .select({ date: sql<LocalDate>`${activities.followUpDue}`, count: count() })
    .from(activities)
    .crossJoin(contacts)
    .where(and(isVisibleActivity(store), IS_OPEN_FOLLOW_UP, condition))
    .groupBy(activities.followUpDue)
    .orderBy(activities.followUpDue)
    .limit(MAX_SCHEDULED_REMINDERS);
}
