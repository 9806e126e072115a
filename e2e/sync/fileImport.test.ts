import { listActiveRecords } from '@/services/database/recordReads';
import { undoImport } from '@/services/fileImport/undoImport';
import { importFile } from '@dev/testing/importFiles';
import { addContact } from '@dev/testing/testStore';
import { createTeam, syncInOrder } from './support/team';

test('syncs an imported deal whose values are at the limits', async () => {
  const { owner, member } = await createTeam();
  const title = 'x'.repeat(200);

  await importFile(
    owner.store,
    `Deal,Value,Stage,Close date,Company,Tags\n${title},999999999999.9851,Closed Won,2999-12-31,Har\0bor,${'x'.repeat(30)}`,
  );
  await syncInOrder(owner, member);

  expect(await listActiveRecords(member.store, 'deal')).toContainEqual(
    expect.objectContaining({ title, value: 999_999_999_999.99, tagIds: [expect.any(String)] }),
  );
});

test('syncs the undo of an imported address and pin', async () => {
  const { owner, member } = await createTeam();
  const { id } = await addContact(owner.store, { firstName: 'Kofi', lastName: 'Mensah' });
  const runId = await importFile(owner.store, 'Name,City,Lat,Lng\nKofi Mensah,Accra,5.6,-0.2');
  await syncInOrder(owner, member);
  expect(await member.readRecord('contact', id)).toMatchObject({ lat: 5.6 });

  await undoImport(owner.store, runId);
  await syncInOrder(owner, member);

  expect(await member.readRecord('contact', id)).toMatchObject({ address: null, lat: null });
});
