import type { ReactNode } from 'react';
import { ChannelMenu } from './ChannelMenu';
import { RouteTile } from '@/components/routes/RouteTile';
import { ActionTile } from '@/components/ui/ActionTile';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import type { Contact } from '@/domain/contacts/contact';
import { getDirectionsDestination } from '@/domain/contacts/links';
import { type ContactChannel, useContactChannels } from '@/hooks/useContactChannels';
import { useExternalLinks } from '@/hooks/useExternalLinks';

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
      <ChannelTile label={t('contacts.actions.call')} icon="call-outline" channels={phones} />
      <ChannelTile label={t('contacts.actions.email')} icon="mail-outline" channels={emails} />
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
  label: string;
  icon: IconName;
  channels: ContactChannel[];
}

function ChannelTile({ label, icon, channels }: ChannelTileProps): ReactNode {
  return (
    <ChannelMenu
      channels={channels}
      style={{ flex: 1, flexDirection: 'row' }}
      renderAnchor={(onPress) => (
        <ActionTile label={label} icon={icon} disabled={channels.length === 0} onPress={onPress} />
      )}
    />
  );
}
