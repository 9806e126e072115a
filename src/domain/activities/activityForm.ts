import { type AnyObjectSchema, object, string } from 'yup';
import type { Translate } from '@/i18n/messages';
import { type LocalDate, type LocalTime, parseLocalDate, toLocalDate, toLocalTime } from '../dates';
import { buildTextSchema } from '../validation';
import { type ActivityFields, MAX_NOTE_LENGTH } from './activity';

/** The fields that a user enters. */
export type ActivityDetails = Omit<ActivityFields, 'followUpDone' | 'authorId'>;

export interface ActivityFormValues extends Omit<ActivityDetails, 'at'> {
  date: LocalDate;
  time: LocalTime;
}

export function buildActivityFormSchema(t: Translate): AnyObjectSchema {
  return object({
    contactId: string().required(t('activities.form.contactRequired')),
    note: buildTextSchema(t, MAX_NOTE_LENGTH),
  });
}

export function toActivityFormValues(
  activity: Partial<ActivityDetails>,
  now: Date,
): ActivityFormValues {
  const at = activity.at ? new Date(activity.at) : now;
  return {
    contactId: activity.contactId ?? '',
    dealId: activity.dealId ?? null,
    type: activity.type ?? 'call',
    date: toLocalDate(at),
    time: toLocalTime(at),
    note: activity.note ?? '',
    followUpDue: activity.followUpDue ?? null,
  };
}

export function fromActivityFormValues({
  date,
  time,
  ...values
}: ActivityFormValues): ActivityDetails {
  return { ...values, at: parseLocalDate(date, time).toISOString(), note: values.note.trim() };
}
