import { useExternalLinks } from './useExternalLinks';
import type { Contact } from '@/domain/contacts/contact';

export interface ContactChannel {
  /** The phone number or e-mail address. */
  label: string;
  onPress: () => void;
}

export interface ContactChannels {
  phones: ContactChannel[];
  emails: ContactChannel[];
}

/** The ways to call or write to `contact`. */
export function useContactChannels(
  contact: Pick<Contact, 'id' | 'phones' | 'emails'>,
): ContactChannels {
  const { callPhone, composeEmail } = useExternalLinks();
  return {
    phones: contact.phones.map((phone) => ({ label: phone, onPress: () => callPhone(phone) })),
    emails: contact.emails.map((email) => ({ label: email, onPress: () => composeEmail(email) })),
  };
}
