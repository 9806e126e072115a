import { range } from 'es-toolkit';
import { buildDeviceContact, buildEntries } from '@dev/fakes/fakeAddressBook';
import {
  createTestDevice,
  DEVICE_DANA,
  MOBILE_PHONE,
  type TestDevice,
  WORK_ADDRESS,
  WORK_PHONE,
} from '@dev/testing/testDevice';
import { addContact, buildAddress } from '@dev/testing/testStore';
import { setManualPosition } from '../database/repositories/contactPositions';
import { deleteContacts } from '../database/repositories/contacts';
import { syncOps } from '../database/schema/syncOps';

const MOVED_DANA = {
  ...DEVICE_DANA,
  company: 'Globex',
  addresses: buildEntries({ work: { ...WORK_ADDRESS, street: 'Pariser Platz 1' } }),
};

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a first import', () => {
  it('creates the contact with its work address, queued for geocoding', async () => {
    await device.importAll();

    expect(await device.getContact()).toMatchObject({
      firstName: 'Dana',
      company: 'Acme',
      phones: [MOBILE_PHONE, WORK_PHONE],
      address: buildAddress(),
      geocodeStatus: 'pending',
    });
    expect(await device.isPending()).toBe(false);
  });

  it('puts no device id in a SyncOp', async () => {
    device.state.contacts = [{ ...DEVICE_DANA, id: 'device-only-id' }];

    await device.importAll();

    const ops = JSON.stringify(await device.store.database.orm.select().from(syncOps));
    expect(ops).toContain('Reyes');
    expect(ops).not.toContain('device-only-id');
  });

  it('fills the empty fields of a matching contact', async () => {
    await addContact(device.store, { company: 'Acme Europe', emails: ['dana@acme.example'] });

    expect(await device.importAll()).toMatchObject({ createdCount: 0, matchedCount: 1 });
    expect(await device.getContact()).toMatchObject({
      company: 'Acme Europe',
      address: buildAddress(),
      geocodeStatus: 'pending',
    });
  });

  it('creates one contact for a person who is listed twice', async () => {
    device.state.contacts = [DEVICE_DANA, { ...DEVICE_DANA, id: '18' }];

    expect(await device.importAll()).toMatchObject({ createdCount: 1, matchedCount: 1 });
  });

  it('skips a contact without a name or a company', async () => {
    device.state.contacts = [buildDeviceContact({ phones: DEVICE_DANA.phones })];

    expect(await device.importAll()).toMatchObject({ createdCount: 0 });
  });

  it('imports more contacts than fit in one batch', async () => {
    device.state.contacts = range(600).map((index) =>
      buildDeviceContact({ company: `Shop ${index}` }),
    );

    expect(await device.importAll()).toMatchObject({ createdCount: 600 });
  });
});

describe('a re-import', () => {
  beforeEach(async () => {
    await device.importAll();
    device.state.contacts = [MOVED_DANA];
  });

  it('changes nothing when the app is the master for all fields', async () => {
    const contact = await device.getContact();

    expect(await device.importAll()).toMatchObject({ createdCount: 0, unchangedCount: 1 });
    expect(await device.getContact()).toEqual(contact);
  });

  it('refreshes only the device-master fields', async () => {
    await device.importAll(['address']);

    expect(await device.getContact()).toMatchObject({ company: 'Globex', address: buildAddress() });
    expect(await device.isPending()).toBe(false);
  });

  it('keeps a pending edit', async () => {
    await device.editContact({ company: 'Acme Europe' });

    await device.importAll([]);

    expect((await device.getContact()).company).toBe('Acme Europe');
    expect(await device.isPending()).toBe(true);
  });

  it('keeps a manual pin', async () => {
    const coordinates = { lat: 52.5, lng: 13.4 };
    await setManualPosition(device.store, { id: (await device.getContact()).id, coordinates });

    await device.importAll([]);

    expect(await device.getContact()).toMatchObject({
      ...coordinates,
      geocodeStatus: 'manual',
      address: { line1: 'Pariser Platz 1' },
    });
  });

  it('creates a new contact when the id now belongs to another person', async () => {
    device.state.contacts = [buildDeviceContact({ id: DEVICE_DANA.id, firstName: 'Marcus' })];

    expect(await device.importAll([])).toMatchObject({ createdCount: 1, refreshedCount: 0 });
  });

  it('creates a contact again after it was deleted', async () => {
    await deleteContacts(device.store, [(await device.getContact()).id]);

    expect(await device.importAll()).toMatchObject({ createdCount: 1 });
  });
});
