import type { Contact } from '@/domain/contacts/contact';
import { useExternalLinks } from './useExternalLinks';
import { type LogOffer, useLogOffer } from './useLogOffer';

export interface ContactChannel {
  /** The phone number or e-mail address. */
  label: string;
  onPress: () => void;
}

export interface ContactChannels {
  phones: ContactChannel[];
  emails: ContactChannel[];
}

/** The ways to call or write to `contact`. Using one offers to log it, against `dealId` if given. */
export function useContactChannels(
  contact: Pick<Contact, 'id' | 'phones' | 'emails'>,
  dealId: string | null = null,
): ContactChannels {
  const { callPhone, composeEmail } = useExternalLinks();
  const [, setLogOffer] = useLogOffer();

  function buildChannel(type: LogOffer['type'], recipient: string): ContactChannel {
    const openApp = type === 'call' ? callPhone : composeEmail;
    return {
      label: recipient,
      async onPress() {
        const at = new Date().toISOString();
        if (await openApp(recipient)) {
          setLogOffer({ contactId: contact.id, dealId, type, at });
        }
      },
    };
  }

  return {
    phones: contact.phones.map((phone) => buildChannel('call', phone)),
    emails: contact.emails.map((email) => buildChannel('email', email)),
  };
}
