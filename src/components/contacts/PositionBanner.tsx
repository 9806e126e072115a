import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { Contact } from '@/domain/contacts/contact';
import { isManualPinOutdated } from '@/domain/contacts/position';
import { useRequestGeocode } from '@/hooks/useContacts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMapNavigation } from '@/hooks/useMapNavigation';

/** Explains why a contact has no current pin, and offers the ways to get one. */
export function PositionBanner({ contact }: { contact: Contact }): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const inspector = useInspector();
  const requestGeocode = useRequestGeocode();
  const { startPinPlacement } = useMapNavigation();

  const placeOnMap: Action = {
    label: t('contacts.position.placeOnMap'),
    onPress: () => startPinPlacement({ contactId: contact.id, coordinates: null }),
  };
  const addAddress: Action = {
    label: t('contacts.position.addAddress'),
    onPress: () => inspector.pushPanel('ContactForm', { contact, focusedField: 'address' }),
  };
  const retryGeocode: Action = {
    label: t('contacts.position.retry'),
    onPress: () => requestGeocode.mutate(contact.id),
  };
  const moveToAddress: Action = { ...retryGeocode, label: t('contacts.position.moveToAddress') };

  if (contact.geocodeStatus === null) {
    return (
      <Banner
        icon="location-outline"
        tone="neutral"
        message={t('contacts.position.noAddress')}
        actions={[addAddress, placeOnMap]}
      />
    );
  }
  if (contact.geocodeStatus === 'pending') {
    const message = t(isOnline ? 'contacts.position.pending' : 'contacts.position.pendingOffline');
    return (
      <Banner
        icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
        tone="neutral"
        message={message}
        actions={[placeOnMap]}
      />
    );
  }
  if (contact.geocodeStatus === 'failed') {
    return (
      <Banner
        icon="alert-circle"
        tone="warning"
        message={t('contacts.position.failed')}
        actions={[retryGeocode, placeOnMap]}
      />
    );
  }
  return (
    isManualPinOutdated(contact) && (
      <Banner
        icon="alert-circle"
        tone="warning"
        message={t('contacts.position.outdated')}
        actions={[moveToAddress]}
      />
    )
  );
}
