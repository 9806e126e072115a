import type * as ExpoContacts from 'expo-contacts';

type ContactClass = typeof ExpoContacts.Contact;

function createMock<Method extends (...parameters: never[]) => unknown>(): jest.Mock<
  ReturnType<Method>,
  Parameters<Method>
> {
  return jest.fn();
}

export const ContactField = {
  GIVEN_NAME: 'givenName',
  FAMILY_NAME: 'familyName',
  COMPANY: 'company',
  PHONES: 'phones',
  EMAILS: 'emails',
  ADDRESSES: 'addresses',
} satisfies Partial<Record<keyof typeof ExpoContacts.ContactField, `${ExpoContacts.ContactField}`>>;

export const getPermissionsAsync = createMock<typeof ExpoContacts.getPermissionsAsync>();
export const requestPermissionsAsync = createMock<typeof ExpoContacts.requestPermissionsAsync>();

/** Shared by all instances. There is no `update` and no `delete`, so a call to either throws. */
export const contactMethods = {
  getDetails: createMock<() => Promise<{ id: string } & Partial<ExpoContacts.ContactDetails>>>(),
  patch: createMock<ExpoContacts.Contact['patch']>(),
};

export class Contact {
  static create = createMock<(record: ExpoContacts.CreateContactRecord) => Promise<Contact>>();
  static getAllDetails = createMock<ContactClass['getAllDetails']>();
  static presentAccessPicker = createMock<ContactClass['presentAccessPicker']>();

  getDetails = contactMethods.getDetails;
  patch = contactMethods.patch;

  constructor(readonly id: string) {}
}
