import type { ContactsPermissionResponse } from 'expo-contacts';
import { Contact, contactMethods, requestPermissionsAsync } from '@dev/testing/mockExpoContacts';
import { nativeAddressBook } from './nativeAddressBook';

jest.mock('expo-contacts', () => jest.requireActual('@dev/testing/mockExpoContacts'));

const { getDetails, patch } = contactMethods;

const STORED_CONTACT = {
  id: '17',
  givenName: 'Dana',
  familyName: null,
  phones: [
    { id: 'p1', label: 'mobile', number: '0171 5550101' },
    { id: 'p2', label: 'Warehouse', number: '030 2594000' },
  ],
  urlAddresses: [
    { id: 'u1', label: 'work', url: 'https://acme.example' },
    { id: 'u2', label: 'blog', url: 'https://dana.example' },
  ],
  birthday: { month: 4, day: 12 },
};

beforeEach(() => {
  jest.resetAllMocks();
  getDetails.mockResolvedValue(STORED_CONTACT);
  patch.mockImplementation(async () => {
    getDetails.mockResolvedValue({ ...STORED_CONTACT, company: 'Changed by patch' });
  });
});

it.each([
  [{ granted: false, status: 'undetermined' }, 'undetermined'],
  [{ granted: false, status: 'denied', accessPrivileges: 'none' }, 'denied'],
  [{ granted: true, status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  [{ granted: true, status: 'granted', accessPrivileges: 'all' }, 'full'],
  [{ granted: true, status: 'granted' }, 'full'],
])('maps the permission %j to %s', async (permission, expectedAccess) => {
  requestPermissionsAsync.mockResolvedValue(permission as ContactsPermissionResponse);

  expect(await nativeAddressBook.requestAccess()).toBe(expectedAccess);
});

it('requests only the fields that the app uses', async () => {
  Contact.getAllDetails.mockResolvedValue([]);

  await nativeAddressBook.listContacts();

  expect(Contact.getAllDetails).toHaveBeenCalledWith([
    'givenName',
    'familyName',
    'company',
    'phones',
    'emails',
    'addresses',
  ]);
});

describe('findContact', () => {
  it('reads a missing value as empty', async () => {
    expect(await nativeAddressBook.findContact('17')).toMatchObject({
      lastName: '',
      company: '',
      emails: [],
    });
  });

  it('returns null for a contact that does not exist', async () => {
    getDetails.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_CONTACT_NOT_FOUND' }));

    expect(await nativeAddressBook.findContact('17')).toBeNull();
  });

  it('does not report another failure as a missing contact', async () => {
    getDetails.mockRejectedValue(new Error('query failed'));

    await expect(nativeAddressBook.findContact('17')).rejects.toThrow('query failed');
  });
});

describe('updateContact', () => {
  it('changes one number and sends no label, website or birthday', async () => {
    await nativeAddressBook.updateContact('17', {
      phones: [{ entryId: 'p2', value: '030 2594111' }],
    });

    expect(patch.mock.calls).toStrictEqual([
      [
        {
          phones: [
            { id: 'p1', number: '0171 5550101' },
            { id: 'p2', number: '030 2594111' },
          ],
        },
      ],
    ]);
  });

  it('adds and removes entries in one patch', async () => {
    await nativeAddressBook.updateContact('17', {
      phones: [{ entryId: 'p2', value: null }],
      emails: [{ entryId: null, value: 'dana@acme.example' }],
    });

    expect(patch.mock.calls).toStrictEqual([
      [
        {
          phones: [{ id: 'p1', number: '0171 5550101' }],
          emails: [{ label: 'work', address: 'dana@acme.example' }],
        },
      ],
    ]);
  });

  it('sends no list when only a name changes', async () => {
    await nativeAddressBook.updateContact('17', { lastName: 'Reyes', phones: [] });

    expect(patch.mock.calls).toStrictEqual([[{ familyName: 'Reyes' }]]);
  });

  it('writes nothing when the edited entry no longer exists', async () => {
    const edit = { phones: [{ entryId: 'p3', value: '110' }] };

    await expect(nativeAddressBook.updateContact('17', edit)).rejects.toThrow('got p3');
    expect(patch).not.toHaveBeenCalled();
  });

  it('creates no contact when the device rejects the patch', async () => {
    patch.mockRejectedValue(new Error('container is not writable'));

    await expect(nativeAddressBook.updateContact('17', { company: 'Acme' })).rejects.toThrow(
      'not writable',
    );
    expect(Contact.create).not.toHaveBeenCalled();
  });

  it('rejects when the device ignores the patch', async () => {
    patch.mockResolvedValue();

    await expect(nativeAddressBook.updateContact('17', { company: 'Acme' })).rejects.toThrow(
      'unchanged',
    );
  });
});

it('creates a contact and returns its id', async () => {
  Contact.create.mockResolvedValue(new Contact('18'));

  const id = await nativeAddressBook.createContact({
    firstName: 'Marcus',
    phones: [{ entryId: null, value: '110' }],
  });

  expect(id).toBe('18');
  expect(Contact.create).toHaveBeenCalledWith({
    givenName: 'Marcus',
    phones: [{ label: 'work', number: '110' }],
  });
});
