import { difference } from 'es-toolkit';
import fc from 'fast-check';
import { buildDeviceContact, buildEntries } from '@dev/fakes/fakeAddressBook';
import {
  createTestDevice,
  DEVICE_DANA,
  MOBILE_PHONE,
  type TestDevice,
  WORK_ADDRESS,
  WORK_PHONE,
} from '@dev/testing/testDevice';
import { buildAddress } from '@dev/testing/testStore';
import { unlinkContact } from '../database/repositories/deviceLinks';
import { applyWriteBack, planWriteBack } from './writeBack';

const NEW_PHONE = '030 2594111';
const DEVICE_PHONE = '030 2594222';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await device.importAll();
});

async function getPlan() {
  return (await planWriteBack(device, (await device.getContact()).id))!;
}

async function writeAllChanges() {
  return applyWriteBack(device, await getPlan());
}

function buildAddressBook(phonesByLabel: Record<string, string>) {
  return [{ ...DEVICE_DANA, phones: buildEntries(phonesByLabel) }];
}

describe('an edited phone', () => {
  beforeEach(() => device.editContact({ phones: [MOBILE_PHONE, NEW_PHONE] }));

  it('is pending until it is written', async () => {
    expect(await device.isPending()).toBe(true);

    await writeAllChanges();

    expect(await device.isPending()).toBe(false);
  });

  it('is the only value that changes', async () => {
    await writeAllChanges();

    expect(device.state.contacts).toEqual(
      buildAddressBook({ mobile: MOBILE_PHONE, work: NEW_PHONE }),
    );
  });

  it('stays pending, without a duplicate, when the device rejects the update', async () => {
    device.state.isReadOnly = true;

    await expect(writeAllChanges()).rejects.toThrow('read-only');

    expect((await device.getContact()).phones).toContain(NEW_PHONE);
    expect(await device.isPending()).toBe(true);
    expect(device.state.contacts).toEqual([DEVICE_DANA]);
  });

  it('keeps the other phones that were added or changed on the device', async () => {
    const otherPhones = { mobile: '0160 7770123', home: '0221 470123' };
    device.state.contacts = buildAddressBook({ ...otherPhones, work: WORK_PHONE });

    await writeAllChanges();

    expect(device.state.contacts).toEqual(buildAddressBook({ ...otherPhones, work: NEW_PHONE }));
  });

  it('is a conflict when the same phone changed on the device', async () => {
    device.state.contacts = buildAddressBook({ mobile: MOBILE_PHONE, work: DEVICE_PHONE });

    expect((await getPlan()).changes).toEqual([
      { field: 'phones', deviceValue: DEVICE_PHONE, appValue: NEW_PHONE, isConflict: true },
    ]);
  });

  it('takes the device value when the conflict is declined', async () => {
    const contacts = buildAddressBook({ mobile: MOBILE_PHONE, work: DEVICE_PHONE });
    device.state.contacts = contacts;
    const plan = await getPlan();

    await applyWriteBack(device, plan, plan.changes);

    expect(device.state.contacts).toBe(contacts);
    expect((await device.getContact()).phones).toEqual([MOBILE_PHONE, DEVICE_PHONE]);
    expect(await device.isPending()).toBe(false);
  });

  it('is not written when the device changed after the preview', async () => {
    const plan = await getPlan();
    const contacts = buildAddressBook({ mobile: MOBILE_PHONE, work: DEVICE_PHONE });
    device.state.contacts = contacts;

    expect(await applyWriteBack(device, plan)).toBe(false);
    expect(device.state.contacts).toBe(contacts);
  });
});

it('keeps the label of an edited phone when the one before it is removed', async () => {
  await device.editContact({ phones: [NEW_PHONE] });

  await writeAllChanges();

  expect(device.state.contacts).toEqual(buildAddressBook({ work: NEW_PHONE }));
});

it('keeps an e-mail entry that the app could not import', async () => {
  device.state.contacts = [
    { ...DEVICE_DANA, emails: buildEntries({ work: 'dana@acme.example', home: 'ask her' }) },
  ];
  await device.editContact({ emails: [] });

  await writeAllChanges();

  expect(device.state.contacts[0]?.emails).toEqual(buildEntries({ home: 'ask her' }));
});

it('changes only the edited part of the imported address', async () => {
  await device.editContact({ address: buildAddress({ line2: '3. OG' }) });

  await writeAllChanges();

  expect(device.state.contacts[0]?.addresses).toEqual([
    DEVICE_DANA.addresses[0],
    ...buildEntries({ work: { ...WORK_ADDRESS, street: 'Lindenstraße 14\n3. OG' } }),
  ]);
});

it('has nothing to write after a tag is added', async () => {
  await device.editContact({ tagIds: ['key-account'] });

  expect(await device.isPending()).toBe(false);
  expect((await getPlan()).changes).toEqual([]);
});

describe('a contact that is not at its linked id', () => {
  it('is created with full access', async () => {
    device.state.contacts = [];

    await writeAllChanges();

    expect(device.state.contacts).toMatchObject([
      { lastName: 'Reyes', addresses: [{ value: { ...WORK_ADDRESS, country: 'Germany' } }] },
    ]);
    expect((await getPlan()).changes).toEqual([]);
  });

  it('is not created with limited access', async () => {
    Object.assign(device.state, { contacts: [], promptAnswer: 'limited' });

    expect(await writeAllChanges()).toBe(false);
    expect(device.state.contacts).toEqual([]);
  });

  it('is found at its new id, and the person at the old id stays unchanged', async () => {
    const marcus = buildDeviceContact({ id: DEVICE_DANA.id, firstName: 'Marcus', company: 'Acme' });
    device.state.contacts = [marcus, { ...DEVICE_DANA, id: '99' }];
    await device.editContact({ company: 'Globex' });

    await writeAllChanges();

    expect(device.state.contacts).toEqual([
      marcus,
      { ...DEVICE_DANA, id: '99', company: 'Globex' },
    ]);
  });
});

it('removes nothing from the matching device contact of an unlinked contact', async () => {
  await unlinkContact(device.store, (await device.getContact()).id);
  await device.editContact({ company: null, phones: [], address: null });

  await writeAllChanges();

  expect(device.state.contacts).toEqual([DEVICE_DANA]);
});

it('removes no phone from the device that the user has not removed in the app', async () => {
  const phoneList = fc.shuffledSubarray([MOBILE_PHONE, WORK_PHONE, NEW_PHONE, DEVICE_PHONE, '110']);
  const toAddressBook = (phones: string[]) =>
    buildAddressBook(Object.fromEntries(phones.entries()));
  await fc.assert(
    fc.asyncProperty(
      phoneList,
      phoneList,
      phoneList,
      async (importedPhones, appPhones, devicePhones) => {
        device = await createTestDevice(toAddressBook(importedPhones));
        await device.importAll();
        await device.editContact({ phones: appPhones });
        device.state.contacts = toAddressBook(devicePhones);
        const plan = await getPlan();

        await applyWriteBack(
          device,
          plan,
          plan.changes.filter((change) => change.isConflict),
        );

        const expectedPhones = difference(devicePhones, difference(importedPhones, appPhones));
        const storedPhones = device.state.contacts[0]?.phones.map((entry) => entry.value);
        expect(storedPhones).toEqual(expect.arrayContaining(expectedPhones));
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});
