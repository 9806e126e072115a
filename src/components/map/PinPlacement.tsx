import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { type PinPlacement, useSetMapState } from '@/context/MapStateContext';
import { useAdapters } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { formatContactName } from '@/domain/contacts/names';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useScreenBackButton } from '@/hooks/useBackButton';
import { useContact, useSetManualPosition } from '@/hooks/useContacts';
import { playImpactHaptic } from '@/services/device/haptics';
import { SELECTED_PIN_SIZE } from './PinMarker';
import { PIN_ANCHOR, PinShape } from './PinShape';

interface Props extends PinPlacement {
  coordinates: Coordinates;
}

export function PlacementMarker({ contactId, coordinates }: Props): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { Marker } = useAdapters().map;
  const setMapState = useSetMapState();
  return (
    <Marker
      coordinates={coordinates}
      label={t('map.placement.pin')}
      anchor={PIN_ANCHOR}
      zIndex={3}
      onDragStart={playImpactHaptic}
      onDragEnd={({ end }) => setMapState({ placement: { contactId, coordinates: end } })}
    >
      <PinShape color={colors.brand} size={SELECTED_PIN_SIZE} />
    </Marker>
  );
}

export function PlacementBar({ contactId, coordinates }: Props): ReactNode {
  const { t } = useI18n();
  const contact = useContact(contactId).data;
  const setManualPosition = useSetManualPosition();
  const setMapState = useSetMapState();
  const endPlacement = (): void => setMapState({ placement: null });
  useScreenBackButton(endPlacement);

  function keepPosition(): void {
    setManualPosition.mutate(
      { id: contactId, coordinates },
      {
        onSuccess: () => {
          endPlacement();
          showToast(t('map.placement.saved'));
        },
      },
    );
  }

  return (
    <ActionBar
      title={contact ? formatContactName(contact) : ''}
      subtitle={t('map.placement.hint')}
      action={{ label: t('map.placement.keep'), onPress: keepPosition }}
      dismissAction={{ label: t('common.cancel'), onPress: endPlacement }}
    />
  );
}
