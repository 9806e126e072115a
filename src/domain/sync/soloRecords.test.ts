import { addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import type { Route } from '../routes/route';
import { prepareRecordForUpload } from './soloRecords';

const context = { accountId: 'account', queuedIds: new Set(['queued']), firstStageId: 'first' };

test('drops a purged tag', async () => {
  const contact = await addContact(await createTestStore(), { tagIds: ['queued', 'purged'] });

  expect(prepareRecordForUpload(contact, context)).toMatchObject({ tagIds: ['queued'] });
});

test('moves a deal from a purged stage to the first stage', async () => {
  const deal = await addDeal(await createTestStore(), { stageId: 'purged' });

  expect(prepareRecordForUpload(deal, context)).toMatchObject({ stageId: 'first' });
});

test('drops the stop of a purged contact', () => {
  const route = { stops: [{ contactId: 'purged' }, { contactId: 'queued' }] } as Route;

  expect(prepareRecordForUpload(route, context)).toMatchObject({
    stops: [{ contactId: 'queued' }],
  });
});
