import type { ReactNode } from 'react';
import { ContactSelectionBar } from '@/components/contacts/ContactSelectionBar';
import { RouteDraftBar } from '@/components/routes/RouteDraftBar';
import { ActionBar } from '@/components/ui/ActionBar';
import { useI18n } from '@/context/I18nContext';
import { useMapState, useSetMapState } from '@/context/MapStateContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useScreenBackButton } from '@/hooks/useBackButton';
import { PlacementBar } from './PinPlacement';

interface Props {
  mapCenter: Coordinates;
  onSelectAll: () => void;
}

/** The bar of the task in progress: placing a pin, the lasso, or else the route draft. */
export function MapActionBar({ mapCenter, onSelectAll }: Props): ReactNode {
  const { t } = useI18n();
  const placement = useMapState('placement');
  const isDrawingLasso = useMapState('isDrawingLasso');
  const lassoSelection = useMapState('lassoSelection');
  const setMapState = useSetMapState();
  const endLasso = (): void => setMapState({ isDrawingLasso: false, lassoSelection: null });
  useScreenBackButton(endLasso, isDrawingLasso);

  if (placement) {
    return <PlacementBar {...placement} coordinates={placement.coordinates ?? mapCenter} />;
  }
  if (isDrawingLasso) {
    return (
      <ActionBar
        title={t('map.lasso.hint')}
        action={{ label: t('map.lasso.selectAll'), onPress: onSelectAll }}
        dismissAction={{ label: t('common.cancel'), onPress: endLasso }}
      />
    );
  }
  if (lassoSelection) {
    return <ContactSelectionBar contactIds={[...lassoSelection.contactIds]} onClear={endLasso} />;
  }
  return <RouteDraftBar />;
}
