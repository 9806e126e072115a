import type { ReactNode } from 'react';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { Contact } from '@/domain/contacts/contact';
import { formatContactName } from '@/domain/contacts/names';
import { getCoordinates } from '@/domain/geo/coordinates';
import { useContactDeletion } from '@/hooks/useContactDeletion';
import { useMapNavigation } from '@/hooks/useMapNavigation';

export function ContactMenu({ contact }: { contact: Contact }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const deleteWithConfirmation = useContactDeletion();
  const { showOnMap, showNearby, startPinPlacement } = useMapNavigation();
  const coordinates = getCoordinates(contact);
  return (
    <OverflowMenu
      items={[
        coordinates && {
          label: t('contacts.actions.showOnMap'),
          icon: 'map-outline',
          onPress: () => showOnMap(coordinates),
        },
        coordinates && {
          label: t('map.nearby.title'),
          icon: 'radio-outline',
          onPress: () => showNearby(contact, coordinates),
        },
        {
          label: t(coordinates ? 'contacts.actions.movePin' : 'contacts.position.placeOnMap'),
          icon: 'move-outline',
          onPress: () => startPinPlacement({ contactId: contact.id, coordinates }),
        },
        {
          label: t('deviceContacts.writeBack.title'),
          icon: 'phone-portrait-outline',
          onPress: () => inspector.pushPanel('WriteBack', { contactId: contact.id }),
        },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            deleteWithConfirmation({
              ids: [contact.id],
              title: t('contacts.deletion.title', { name: formatContactName(contact) }),
              onDeleted: inspector.popPanel,
            }),
        },
      ]}
    />
  );
}
