import { setHours, startOfToday, subDays } from 'date-fns';
import type { ActivityFields } from '@/domain/activities/activity';
import type { Contact } from '@/domain/contacts/contact';

/** Repeats over the contacts, so that every third one has an interval. */
const INTERVAL_CYCLE = [4, null, null, 2, null, null, 4, null, null, 6, null, null];
const MIN_VISIT_AGE_DAYS = 8;
const VISIT_AGE_RANGE_DAYS = 41;

export function getDemoVisitInterval(contactIndex: number): number | null {
  return INTERVAL_CYCLE[contactIndex % INTERVAL_CYCLE.length] ?? null;
}

/** One past visit per contact with an interval, which leaves about half of them due. */
export function buildRegularVisits(contacts: Contact[]): ActivityFields[] {
  return contacts
    .filter((contact) => contact.visitIntervalWeeks !== null)
    .map((contact, index) => {
      const day = subDays(startOfToday(), MIN_VISIT_AGE_DAYS + (index % VISIT_AGE_RANGE_DAYS));
      return {
        contactId: contact.id,
        dealId: null,
        type: 'visit',
        at: setHours(day, 11).toISOString(),
        note: 'Checked the stock and took the reorder.',
        followUpDue: null,
        followUpDone: false,
        authorId: contact.ownerId,
      };
    });
}
