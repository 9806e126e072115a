import fc from 'fast-check';
import { resolveStage } from '@/domain/stages/stage';
import { getStageByName } from '@dev/testing/testStages';
import { addActivity, addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { findRecord } from '../recordReads';
import type { WorkspaceStore } from '../workspaceStore';
import { deleteContacts } from './contacts';
import {
  closeDeal,
  createDeal,
  findDeal,
  listContactDeals,
  moveDealToStage,
  reopenDeal,
  updateDeal,
} from './deals';
import { listStages } from './stages';

const CURRENT_TIME = '2027-03-01T10:00:00.000Z';

let store: WorkspaceStore;
let proposalId: string;

beforeEach(async () => {
  store = { ...(await createTestStore()), getDeviceTime: () => Date.parse(CURRENT_TIME) };
  proposalId = (await getStageByName(store, 'Proposal')).id;
});

test('creates a deal in the first stage with its default probability', async () => {
  const contact = await addContact(store);

  const deal = await createDeal(store, { contactId: contact.id, title: 'Tags', currency: 'EUR' });

  const { id: stageId } = await getStageByName(store, 'Lead');
  expect(deal).toMatchObject({
    status: 'open',
    stageId,
    probability: 10,
    probabilityEdited: false,
  });
});

test('sets the default probability of the new stage', async () => {
  const { id } = await addDeal(store);

  await moveDealToStage(store, { id, stageId: proposalId });

  expect(await findDeal(store, id)).toMatchObject({ stageId: proposalId, probability: 50 });
});

test('keeps an edited probability in the new stage', async () => {
  const { id } = await addDeal(store, { probability: 33, probabilityEdited: true });

  await moveDealToStage(store, { id, stageId: proposalId });

  expect(await findDeal(store, id)).toMatchObject({ stageId: proposalId, probability: 33 });
});

test('keeps a deal open in a 100% stage', async () => {
  const { id } = await addDeal(store);

  await moveDealToStage(store, { id, stageId: (await getStageByName(store, 'Closing')).id });

  expect(await findDeal(store, id)).toMatchObject({ status: 'open', probability: 100 });
});

test.each([
  { outcome: { status: 'won' }, probability: 100 },
  { outcome: { status: 'lost', lostReason: 'Price' }, probability: 0 },
] as const)(
  'sets probability to $probability when a deal is $outcome.status',
  async ({ outcome, probability }) => {
    const { id } = await addDeal(store);

    await closeDeal(store, { id, outcome });

    expect(await findDeal(store, id)).toMatchObject({
      ...outcome,
      probability,
      closedAt: CURRENT_TIME,
    });
  },
);

test('restores the default probability when a deal is reopened', async () => {
  const { id } = await addDeal(store, { stageId: proposalId, probabilityEdited: true });
  await closeDeal(store, { id, outcome: { status: 'lost', lostReason: 'Price' } });

  await reopenDeal(store, id);

  expect(await findDeal(store, id)).toMatchObject({
    status: 'open',
    probability: 50,
    probabilityEdited: false,
    closedAt: null,
    lostReason: null,
  });
});

test('holds the probability rules after any sequence of actions', async () => {
  const stages = await listStages(store);
  const actions = fc.oneof(
    fc
      .constantFrom(...stages)
      .map((stage) => (id: string) => moveDealToStage(store, { id, stageId: stage.id })),
    fc.constantFrom(
      (id: string) =>
        updateDeal(store, { id, changes: { probability: 33, probabilityEdited: true } }),
      (id: string) => closeDeal(store, { id, outcome: { status: 'won' } }),
      (id: string) => closeDeal(store, { id, outcome: { status: 'lost', lostReason: null } }),
      (id: string) => reopenDeal(store, id),
    ),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(actions), async (sequence) => {
      const { id } = await addDeal(store);
      for (const runAction of sequence) {
        await runAction(id);
      }

      const deal = (await findDeal(store, id))!;
      const { defaultProbability } = resolveStage(stages, deal.stageId);
      const expected = {
        open: deal.probabilityEdited ? 33 : defaultProbability,
        won: 100,
        lost: 0,
      };
      expect(deal.probability).toBe(expected[deal.status]);
      expect(deal.closedAt === null).toBe(deal.status === 'open');
    }),
    { seed: 1 },
  );
});

test('moves the activities of a deal to its new contact', async () => {
  const deal = await addDeal(store);
  const activity = await addActivity(store, { contactId: deal.contactId, dealId: deal.id });
  const { id: contactId } = await addContact(store);

  await updateDeal(store, { id: deal.id, changes: { contactId } });

  expect(await findRecord(store, 'activity', activity.id)).toMatchObject({ contactId });
});

test('hides the deal of a deleted contact', async () => {
  const deal = await addDeal(store);

  await deleteContacts(store, [deal.contactId]);

  expect(await findDeal(store, deal.id)).toBeNull();
});

test('lists the open deals of a contact before its closed ones', async () => {
  const { contactId } = await addDeal(store);
  await addDeal(store, { contactId, status: 'won' });

  const deals = await listContactDeals(store, contactId);

  expect(deals.map((deal) => deal.status)).toEqual(['open', 'won']);
});

test('an edit of the tags keeps a tag that synced while the form was open', async () => {
  const { id } = await addDeal(store, { tagIds: ['removed', 'synced'] });

  await updateDeal(store, { id, changes: { tagIds: ['added'] }, originalTagIds: ['removed'] });

  expect(await findDeal(store, id)).toMatchObject({ tagIds: ['synced', 'added'] });
});
