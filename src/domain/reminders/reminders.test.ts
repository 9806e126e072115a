import { range } from 'es-toolkit';
import { createFormatters } from '@/i18n/formatters';
import { createTranslator } from '@/i18n/translator';
import { loadReminderSources } from '@/services/database/repositories/reminderSources';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { addActivity, addDeal, createTestStore } from '@dev/testing/testStore';
import { addLocalDays, parseLocalDate } from '../dates';
import { buildReminders } from './reminders';

const TODAY = '2027-01-12';
const TOMORROW = '2027-01-13';
const NOW = parseLocalDate(TODAY, '10:00');
const t = createTranslator('en');

let store: WorkspaceStore;

const toInstant = (date: string, time: string) => parseLocalDate(date, time).toISOString();

async function listReminders() {
  const sources = await loadReminderSources(store, NOW);
  return buildReminders(sources, NOW, { t, ...createFormatters('en-GB', 'km', t) });
}

beforeEach(async () => {
  store = await createTestStore();
});

test('reminds of a follow-up at 09:00 on its due date', async () => {
  const { contactId } = await addActivity(store, { followUpDue: TOMORROW, note: 'Send the quote' });

  expect(await listReminders()).toEqual([
    {
      at: toInstant(TOMORROW, '09:00'),
      title: 'Dana Reyes',
      body: 'Due today: Send the quote',
      target: { workspaceId: store.workspaceId, record: { entity: 'contact', id: contactId } },
    },
  ]);
});

test('reminds of a visit 30 minutes ahead', async () => {
  await addActivity(store, { type: 'visit', at: toInstant(TODAY, '14:00') });

  expect(await listReminders()).toMatchObject([
    { at: toInstant(TODAY, '13:30'), body: 'Visit at 14:00' },
  ]);
});

test('targets the deal of a linked activity', async () => {
  const { id, contactId } = await addDeal(store);
  await addActivity(store, { contactId, dealId: id, followUpDue: TOMORROW });

  expect(await listReminders()).toMatchObject([{ target: { record: { entity: 'deal', id } } }]);
});

test('summarizes more than three follow-ups on one date', async () => {
  await Promise.all(range(4).map(() => addActivity(store, { followUpDue: TOMORROW })));

  expect(await listReminders()).toMatchObject([{ body: '4 follow-ups are due today.' }]);
});

test.each([
  ['whose time has passed', { followUpDue: TODAY }],
  ['that is completed', { followUpDue: TOMORROW, followUpDone: true }],
  ['of a teammate', { followUpDue: TOMORROW, authorId: 'teammate' }],
])('skips a follow-up %s', async (_description, fields) => {
  await addActivity(store, fields);

  expect(await listReminders()).toEqual([]);
});

test('keeps the earliest 64 reminders', async () => {
  for (const dayOffset of range(70, 0, -1)) {
    const date = addLocalDays(TODAY, dayOffset);
    await addActivity(store, { type: 'visit', at: toInstant(date, '14:00'), followUpDue: date });
  }

  const reminders = await listReminders();

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1)?.at).toBe(toInstant(addLocalDays(TODAY, 32), '13:30'));
});
