import { createTestDevice, DEVICE_DANA, type TestDevice } from '@dev/testing/testDevice';
import { storeRecords } from '../database/entityTables';
import { unlinkContact } from '../database/repositories/deviceLinks';
import { writeBackEditedFields } from './automaticWriteBack';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await device.importAll();
});

async function saveCompany(company: string) {
  const original = await device.getContact();
  await device.editContact({ company });
  return writeBackEditedFields(device, {
    contactId: original.id,
    original,
    edited: { ...original, company },
  });
}

it('writes the edited field', async () => {
  expect(await saveCompany('Globex')).toBe('written');
  expect(device.state.contacts).toEqual([{ ...DEVICE_DANA, company: 'Globex' }]);
});

it('leaves the synced edit of a teammate pending', async () => {
  const syncedContact = { ...(await device.getContact()), lastName: 'Reyes-Bell' };
  await storeRecords(device.store.database, 'contact', [syncedContact]);

  await saveCompany('Globex');

  expect(device.state.contacts[0]?.lastName).toBe('Reyes');
  expect(await device.isPending()).toBe(true);
});

it('does not write a field that was already pending', async () => {
  await device.editContact({ company: 'Initech' });

  expect(await saveCompany('Initech Europe')).toBe('needsReview');
  expect(device.state.contacts).toEqual([DEVICE_DANA]);
});

it('does not replace a value that changed on the device', async () => {
  device.state.contacts = [{ ...DEVICE_DANA, company: 'Initech' }];

  expect(await saveCompany('Globex')).toBe('needsReview');
  expect(device.state.contacts[0]?.company).toBe('Initech');
});

it('does not create a contact that is missing from the device', async () => {
  device.state.contacts = [];

  expect(await saveCompany('Globex')).toBe('needsReview');
  expect(device.state.contacts).toEqual([]);
});

it('skips an unlinked contact', async () => {
  await unlinkContact(device.store, (await device.getContact()).id);

  expect(await saveCompany('Globex')).toBe('skipped');
});
