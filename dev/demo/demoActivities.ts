import type { Faker } from '@faker-js/faker';
import { addDays, addMinutes, startOfToday } from 'date-fns';
import {
  ACTIVITY_TYPES,
  type ActivityFields,
  type ActivityType,
} from '@/domain/activities/activity';
import type { Contact } from '@/domain/contacts/contact';
import { toLocalDate } from '@/domain/dates';
import type { Deal } from '@/domain/deals/deal';

const PAST_NOTES: Record<ActivityType, string[]> = {
  call: ['Budget approved by finance.', 'Left a voicemail.', 'Wants a second reference.'],
  meeting: ['Walked through the rollout plan.', 'Met the operations lead.'],
  visit: ['Toured the depot. Needs 40 units by spring.', 'Dropped off samples.'],
  email: ['Sent the first proposal.', 'Shared the price list.'],
  note: ['Prefers morning visits.', 'Current contract ends this summer.'],
};
const FOLLOW_UP_NOTES = [
  'Send the revised quote',
  'Confirm the site survey',
  'Agree the renewal terms',
  'Bring the demo terminal',
  'Collect the signature',
];
const PLANNED_NOTES = ['Product demo', 'Site survey', 'Quarterly review'];

export function buildDemoActivity(
  faker: Faker,
  contacts: Contact[],
  deals: Deal[],
): ActivityFields {
  const { arrayElement, weightedArrayElement } = faker.helpers;
  const pickWorkingTime = (minDay: number, maxDay: number): Date =>
    addMinutes(
      addDays(startOfToday(), faker.number.int({ min: minDay, max: maxDay })),
      faker.number.int({ min: 9 * 60, max: 16 * 60, multipleOf: 30 }),
    );
  const deal = deals.length > 0 && faker.datatype.boolean(0.6) ? arrayElement(deals) : null;
  const contact = arrayElement(contacts);
  const type = arrayElement(ACTIVITY_TYPES);

  const pastActivity: ActivityFields = {
    contactId: deal?.contactId ?? contact.id,
    dealId: deal?.id ?? null,
    type,
    at: pickWorkingTime(-50, -1).toISOString(),
    note: arrayElement(PAST_NOTES[type]),
    followUpDue: null,
    followUpDone: false,
    authorId: (deal ?? contact).ownerId,
  };
  const followUp = {
    note: arrayElement(FOLLOW_UP_NOTES),
    followUpDue: toLocalDate(pickWorkingTime(-2, 8)),
  };
  const plannedVisit = {
    type: 'visit' as const,
    note: arrayElement(PLANNED_NOTES),
    at: pickWorkingTime(0, 4).toISOString(),
  };
  const variant = weightedArrayElement<Partial<ActivityFields>>([
    { value: {}, weight: 90 },
    { value: followUp, weight: 6 },
    { value: plannedVisit, weight: 4 },
  ]);
  return { ...pastActivity, ...variant };
}
