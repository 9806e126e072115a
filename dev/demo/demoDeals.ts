import type { Faker } from '@faker-js/faker';
import { addDays } from 'date-fns';
import type { Contact } from '@/domain/contacts/contact';
import { toLocalDate } from '@/domain/dates';
import type { DealFields, DealStatus } from '@/domain/deals/deal';
import type { Stage } from '@/domain/stages/stage';

const TITLES = [
  'Fleet tracking rollout',
  'Warehouse scanners',
  'Checkout terminals',
  'Label printers',
  'Service plan',
  'Cold-chain sensors',
  'Depot Wi-Fi',
  'Handheld refresh',
  'Asset tags',
  'Dock cameras',
  'Support renewal',
  'Access control',
];
const LOST_REASONS = ['Price', 'Chose a competitor', 'No budget', 'Bad timing'];

export function buildDemoDeal(faker: Faker, contacts: Contact[], stages: Stage[]): DealFields {
  const contact = faker.helpers.arrayElement(contacts);
  const stage = faker.helpers.weightedArrayElement(
    stages.map((value, index) => ({ value, weight: stages.length - index })),
  );
  const status = faker.helpers.weightedArrayElement<DealStatus>([
    { value: 'open', weight: 7 },
    { value: 'won', weight: 2 },
    { value: 'lost', weight: 1 },
  ]);
  return {
    contactId: contact.id,
    title: faker.helpers.arrayElement(TITLES),
    value: faker.number.int({ min: 1500, max: 48_000, multipleOf: 100 }),
    currency: faker.datatype.boolean(0.05) ? 'EUR' : 'USD',
    stageId: stage.id,
    probability: { open: stage.defaultProbability, won: 100, lost: 0 }[status],
    probabilityEdited: false,
    expectedClose: toLocalDate(addDays(new Date(), faker.number.int({ min: -6, max: 130 }))),
    status,
    closedAt: status === 'open' ? null : faker.date.recent({ days: 45 }).toISOString(),
    lostReason: status === 'lost' ? faker.helpers.arrayElement(LOST_REASONS) : null,
    tagIds: contact.tagIds,
    ownerId: contact.ownerId,
  };
}
