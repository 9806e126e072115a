import { range } from 'es-toolkit';
import { RECORD_COLORS } from '@/constants/colors';
import { DEAL_STATUSES } from '@/domain/deals/deal';
import { getStageByName } from '@dev/testing/testStages';
import { addDeal, createTestStore } from '@dev/testing/testStore';
import type { WorkspaceStore } from '../workspaceStore';
import { deleteContacts, restoreContacts } from './contacts';
import { deleteDeals, findDeal, restoreDeals } from './deals';
import { createStage, deleteStage, reorderStages, updateStage } from './stageEdits';
import { listStages } from './stages';

let store: WorkspaceStore;
let leadId: string;
let proposalId: string;

beforeEach(async () => {
  store = await createTestStore();
  leadId = (await getStageByName(store, 'Lead')).id;
  proposalId = (await getStageByName(store, 'Proposal')).id;
});

function addStage(name: string) {
  return createStage(store, { name, defaultProbability: 90, color: RECORD_COLORS.pink });
}

async function listStageIds() {
  return (await listStages(store)).map((stage) => stage.id);
}

test('appends a new stage', async () => {
  const stage = await addStage('Contract');

  expect((await listStageIds()).at(-1)).toBe(stage.id);
});

test('rejects a 13th stage', async () => {
  await Promise.all(range(7).map((index) => addStage(`Stage ${index}`)));

  await expect(addStage('Contract')).rejects.toThrow('stage count must be at most 12, got 13');
});

test('reorders the stages', async () => {
  const reversedIds = (await listStageIds()).reverse();

  await reorderStages(store, reversedIds);

  expect(await listStageIds()).toEqual(reversedIds);
});

test.each([
  { fields: {}, expected: 20 },
  { fields: { probability: 33, probabilityEdited: true }, expected: 33 },
  { fields: { probability: 100, status: 'won' as const }, expected: 100 },
])(
  'a default probability of 20 leaves a deal with $fields at $expected',
  async ({ fields, expected }) => {
    const deal = await addDeal(store, fields);

    await updateStage(store, { id: leadId, changes: { defaultProbability: 20 } });

    expect(await findDeal(store, deal.id)).toMatchObject({ probability: expected });
  },
);

describe('deleteStage', () => {
  test.each(DEAL_STATUSES)('refuses a stage that holds a deal with status %s', async (status) => {
    await addDeal(store, { stageId: proposalId, status });

    expect(await deleteStage(store, { id: proposalId })).toBe('holdsDeals');
    expect(await listStageIds()).toContain(proposalId);
  });

  test('keeps the last two stages', async () => {
    const results = await Promise.all(
      (await listStageIds()).map((id) => deleteStage(store, { id })),
    );

    expect(results).toEqual(['deleted', 'deleted', 'deleted', 'tooFewStages', 'tooFewStages']);
  });

  test('moves the deals to the target stage', async () => {
    const deal = await addDeal(store);

    await deleteStage(store, { id: leadId, targetStageId: proposalId });

    expect(await findDeal(store, deal.id)).toMatchObject({ stageId: proposalId, probability: 50 });
    expect(await listStageIds()).not.toContain(leadId);
  });

  test('gives a deleted deal a stage to be restored into', async () => {
    const deal = await addDeal(store, { stageId: proposalId });
    await deleteDeals(store, [deal.id]);

    await deleteStage(store, { id: proposalId });
    await restoreDeals(store, [deal.id]);

    expect(await findDeal(store, deal.id)).toMatchObject({ stageId: leadId });
  });

  test('gives the deal of a deleted contact a stage to be restored into', async () => {
    const deal = await addDeal(store, { stageId: proposalId });
    await deleteContacts(store, [deal.contactId]);

    await deleteStage(store, { id: proposalId });
    await restoreContacts(store, [deal.contactId]);

    expect(await findDeal(store, deal.id)).toMatchObject({ stageId: leadId });
  });
});
