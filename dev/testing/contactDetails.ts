import type { ContactDetails } from '@/domain/contacts/contact';

export function buildDetails(fields: Partial<ContactDetails> = {}): ContactDetails {
  const name = { firstName: 'Dana', lastName: 'Reyes', company: null };
  return { ...name, address: null, phones: [], emails: [], ...fields };
}
