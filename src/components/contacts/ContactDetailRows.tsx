import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DetailRow } from '@/components/ui/DetailRow';
import { useI18n } from '@/context/I18nContext';
import { formatAddress } from '@/domain/contacts/address';
import type { Contact } from '@/domain/contacts/contact';
import { calculateDistanceMeters, getCoordinates } from '@/domain/geo/coordinates';
import { joinNonEmpty } from '@/domain/text';
import { useContactChannels } from '@/hooks/useContactChannels';
import { useMapNavigation } from '@/hooks/useMapNavigation';
import { useUserLocation } from '@/hooks/useUserLocation';
import type { Translate } from '@/i18n/messages';
import { ContactOwnerRow } from './ContactOwnerRow';

export function ContactDetailRows({ contact }: { contact: Contact }): ReactNode {
  const { t, formatDistance } = useI18n();
  const { showOnMap } = useMapNavigation();
  const { phones, emails } = useContactChannels(contact);
  const userLocation = useUserLocation();
  const coordinates = getCoordinates(contact);
  const distanceNote =
    userLocation &&
    coordinates &&
    t('contacts.position.distance', {
      distance: formatDistance(calculateDistanceMeters(userLocation, coordinates)),
    });

  return (
    <View>
      {contact.address && (
        <DetailRow
          icon="location-outline"
          label={formatAddress(contact.address)}
          note={joinNonEmpty([distanceNote, describePinAccuracy(t, contact)])}
          onPress={coordinates ? () => showOnMap(coordinates) : undefined}
        />
      )}
      {phones.map((phone, index) => (
        <DetailRow key={index} icon="call-outline" {...phone} />
      ))}
      {emails.map((email, index) => (
        <DetailRow key={index} icon="mail-outline" {...email} />
      ))}
      <ContactOwnerRow contact={contact} />
    </View>
  );
}

function describePinAccuracy(
  t: Translate,
  { geocodeStatus, geocodePrecision }: Contact,
): string | null {
  if (geocodeStatus === 'manual') {
    return t('contacts.position.manual');
  }
  const isApproximate = geocodePrecision === 'street' || geocodePrecision === 'locality';
  return isApproximate ? t(`contacts.position.${geocodePrecision}`) : null;
}
