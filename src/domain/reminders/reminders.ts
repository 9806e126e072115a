import { subMinutes } from 'date-fns';
import { sortBy } from 'es-toolkit';
import type { Formatters } from '@/i18n/formatters';
import type { Translate } from '@/i18n/messages';
import {
  type ActivitySummary,
  type DateCount,
  getLinkedRecord,
  type LinkedRecord,
} from '../activities/activity';
import { type FollowUp, formatFollowUpTitle } from '../activities/followUps';
import { formatContactName } from '../contacts/names';
import { type LocalDate, type LocalTime, parseLocalDate } from '../dates';
import type { Instant } from '../records';

/** iOS keeps at most 64 pending notifications per app. */
export const MAX_SCHEDULED_REMINDERS = 64;
/** A date with more follow-ups gets one summary instead of one reminder for each. */
export const MAX_SEPARATE_FOLLOW_UPS = 3;
const FOLLOW_UP_REMINDER_TIME: LocalTime = '09:00';
export const APPOINTMENT_LEAD_MINUTES = 30;

export interface ReminderTarget {
  workspaceId: string;
  /** What a tap opens. Without it, a tap opens Today. */
  record?: LinkedRecord;
}

export interface Reminder {
  at: Instant;
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface ReminderSources {
  workspaceId: string;
  appointments: ActivitySummary[];
  separateFollowUps: FollowUp[];
  summarizedDates: DateCount[];
}

/** Returns the earliest reminders after `now`, up to `MAX_SCHEDULED_REMINDERS`. */
export function buildReminders(
  { workspaceId, appointments, separateFollowUps, summarizedDates }: ReminderSources,
  now: Date,
  { t, formatTime }: { t: Translate } & Pick<Formatters, 'formatTime'>,
): Reminder[] {
  const reminders: Reminder[] = [
    ...appointments.map((appointment) => ({
      at: subMinutes(appointment.at, APPOINTMENT_LEAD_MINUTES).toISOString(),
      title: formatContactName(appointment.contact),
      body: t('today.reminders.appointment', {
        type: t(`activities.types.${appointment.type}`),
        time: formatTime(new Date(appointment.at)),
      }),
      target: { workspaceId, record: getLinkedRecord(appointment) },
    })),
    ...separateFollowUps.map((followUp) => ({
      at: getFollowUpReminderTime(followUp.followUpDue).toISOString(),
      title: formatContactName(followUp.contact),
      body: t('today.reminders.followUp', { title: formatFollowUpTitle(t, followUp) }),
      target: { workspaceId, record: getLinkedRecord(followUp) },
    })),
    ...summarizedDates.map(({ date, count }) => ({
      at: getFollowUpReminderTime(date).toISOString(),
      title: t('navigation.Today'),
      body: t('today.reminders.followUpCount', { count }),
      target: { workspaceId },
    })),
  ];
  const futureReminders = reminders.filter(({ at }) => new Date(at) > now);
  return sortBy(futureReminders, ['at']).slice(0, MAX_SCHEDULED_REMINDERS);
}

export function getFollowUpReminderTime(dueDate: LocalDate): Date {
  return parseLocalDate(dueDate, FOLLOW_UP_REMINDER_TIME);
}
