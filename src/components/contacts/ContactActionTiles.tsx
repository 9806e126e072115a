import type { ReactNode } from 'react';
import { RouteTile } from '@/components/routes/RouteTile';
import { ActionTile } from '@/components/ui/ActionTile';
import type { IconName } from '@/components/ui/Icon';
import { Menu } from '@/components/ui/Menu';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import type { Contact } from '@/domain/contacts/contact';
import { getDirectionsDestination } from '@/domain/contacts/links';
import { type ContactChannel, useContactChannels } from '@/hooks/useContactChannels';
import { useExternalLinks } from '@/hooks/useExternalLinks';

export function ContactActionTiles({ contact }: { contact: Contact }): ReactNode {
  const { t } = useI18n();
  const { openDirections } = useExternalLinks();
  const { phones, emails } = useContactChannels(contact);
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

/** Uses a single channel directly, and offers a menu of several. */
function ChannelTile({ label, icon, channels }: ChannelTileProps): ReactNode {
  const onlyChannel = channels.length === 1 ? channels[0] : undefined;
  return (
    <Menu
      items={channels}
      style={{ flex: 1, flexDirection: 'row' }}
      renderAnchor={(openMenu) => (
        <ActionTile
          label={label}
          icon={icon}
          disabled={channels.length === 0}
          onPress={onlyChannel?.onPress ?? openMenu}
        />
      )}
    />
  );
}
