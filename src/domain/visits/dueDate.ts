import type { Contact } from '../contacts/contact';
import { addLocalDays, type LocalDate, toLocalDate } from '../dates';
import type { Instant } from '../records';
import { DAYS_PER_WEEK } from '../week/week';

export interface VisitHistory extends Pick<Contact, 'createdAt'> {
  visitIntervalWeeks: number;
  lastVisitAt: Instant | null;
}

export type DueContact = Contact & VisitHistory;

/** A contact without a visit has been due since it was created. */
export function calculateDueDate(history: VisitHistory): LocalDate {
  const { createdAt, lastVisitAt, visitIntervalWeeks } = history;
  return lastVisitAt === null
    ? toLocalDate(new Date(createdAt))
    : addLocalDays(toLocalDate(new Date(lastVisitAt)), visitIntervalWeeks * DAYS_PER_WEEK);
}
