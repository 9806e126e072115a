import type { ReactNode } from 'react';
import { RouteTile } from '@/components/routes/RouteTile';
import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { Contact } from '@/domain/contacts/contact';
import { getDirectionsDestination } from '@/domain/contacts/links';
import { type ContactChannel, useContactChannels } from '@/hooks/useContactChannels';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { ChannelMenu } from './ChannelMenu';

const CHANNEL_TILES = {
  phones: { labelKey: 'contacts.actions.call', icon: 'call-outline' },
  emails: { labelKey: 'contacts.actions.email', icon: 'mail-outline' },
} as const;

interface Props {
  contact: Contact;
  /** The deal against which a call or an e-mail is logged. */
  dealId?: string;
}

export function ContactActionTiles({ contact, dealId }: Props): ReactNode {
  const { t } = useI18n();
  const { openDirections } = useExternalLinks();
  const { phones, emails } = useContactChannels(contact, dealId);
  const destination = getDirectionsDestination(contact);
  return (
    <Row align="stretch">
      <ChannelTile contact={contact} kind="phones" channels={phones} />
      <ChannelTile contact={contact} kind="emails" channels={emails} />
      <ActionTile
        label={t('contacts.actions.directions')}
        icon="navigate-outline"
        disabled={destination === null}
        onPress={() => destination && openDirections(destination)}
      />
      <RouteTile contactId={contact.id} />
    </Row>
  );
}

interface ChannelTileProps {
  contact: Contact;
  kind: keyof typeof CHANNEL_TILES;
  channels: ContactChannel[];
}

/** Calls or e-mails the contact. Without a number or an address, it opens the form to add one. */
function ChannelTile({ contact, kind, channels }: ChannelTileProps): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const { labelKey, icon } = CHANNEL_TILES[kind];
  if (channels.length === 0) {
    return (
      <ActionTile
        label={t(`contacts.form.${kind}.add`)}
        icon={icon}
        onPress={() => inspector.pushPanel('ContactForm', { contact, focusedField: kind })}
      />
    );
  }
  return (
    <ChannelMenu
      channels={channels}
      style={{ flex: 1, flexDirection: 'row' }}
      renderAnchor={(onPress) => <ActionTile label={t(labelKey)} icon={icon} onPress={onPress} />}
    />
  );
}
