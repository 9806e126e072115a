import { readFileSync } from 'node:fs';
import { listImportCandidates } from '@/domain/deviceContacts/importCandidates';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { mergeContacts, undoMerge } from '@/services/database/repositories/contactMerges';
import { setManualPosition } from '@/services/database/repositories/contactPositions';
import { importDeviceContacts } from '@/services/deviceContacts/importDeviceContacts';
import { createPickedFile } from '@dev/fakes/blobFile';
import { buildDeviceContact, buildEntries } from '@dev/fakes/fakeAddressBook';
import { addContact, addDeal, buildAddress } from '@dev/testing/testStore';
import {
  createTeam,
  installAndRegister,
  installSecondDevice,
  startUpload,
  syncInOrder,
} from './support/team';

async function createMergedPair() {
  const { owner, member, contactId: targetId } = await createTeam();
  const { id: sourceId } = await addContact(owner.store, { address: buildAddress() });
  await setManualPosition(owner.store, { id: sourceId, coordinates: { lat: 52.5, lng: 13.4 } });
  const { id: dealId } = await addDeal(owner.store, { contactId: sourceId });
  await syncInOrder(owner, member);
  const receipt = await mergeContacts(member.store, { targetId, sourceId, sourceFields: [] });
  await syncInOrder(member, owner);
  return { owner, member, dealId, receipt };
}

test('syncs a merge of two contacts', async () => {
  const { owner, dealId, receipt } = await createMergedPair();

  expect(await owner.readRecord('deal', dealId)).toMatchObject({ contactId: receipt.targetId });
  expect(await owner.readRecord('contact', receipt.targetId)).toMatchObject({ lat: 52.5 });
});

test('syncs the undo of a merge', async () => {
  const { owner, member, dealId, receipt } = await createMergedPair();

  await undoMerge(member.store, receipt);
  await syncInOrder(member, owner);

  expect(await owner.readRecord('deal', dealId)).toMatchObject({ contactId: receipt.sourceId });
  expect(await owner.readRecord('contact', receipt.sourceId)).toMatchObject({ deleted: false });
  expect(await owner.readRecord('contact', receipt.targetId)).toMatchObject({
    address: null,
    lat: null,
  });
});

test('syncs a device contact whose values exceed the limits of the server', async () => {
  const { owner, member } = await createTeam();
  const deviceContact = buildDeviceContact({
    firstName: 'Mar\0cus',
    company: `${'a'.repeat(199)}😀`,
    emails: buildEntries({ home: 'ask him' }),
  });
  const candidates = listImportCandidates([deviceContact]);

  await importDeviceContacts(owner.store, { candidates, appMasterFields: [] });
  await syncInOrder(owner, member);

  expect(await member.readAllRecords()).toEqual(await owner.readAllRecords());
});

test('uploads every record of a restored backup', async () => {
  const device = await installAndRegister('Maya Chen');
  const content = readFileSync('src/services/backup/version1Backup.jsonl', 'utf8');
  const file = createPickedFile('backup.jsonl', new Blob([content]));
  const options = { buildName: String, defaultStages: [] };
  await startUpload(device, await restoreBackup(device.database, file, options));
  const expectedRecords = await device.readAllRecords();
  const secondDevice = await installSecondDevice(device);

  await syncInOrder(device, secondDevice);

  expect(await secondDevice.readAllRecords()).toEqual(expectedRecords);
});
