import type { ReactNode } from 'react';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import type { Action } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useMapState, useSetMapState } from '@/context/MapStateContext';
import { MAP_LAYERS } from '@/domain/map/pins';
import { useLocateUser } from '@/hooks/useUserLocation';
import { LassoButton } from './LassoButton';
import { overlayStyles } from './overlayStyles';

interface Props {
  hasPins: boolean;
  onShowAllPins: () => void;
}

export function MapControls({ hasPins, onShowAllPins }: Props): ReactNode {
  const { t } = useI18n();
  const locateUser = useLocateUser();
  const currentLayer = useMapState('layer');
  const setMapState = useSetMapState();
  const layerItems = MAP_LAYERS.map((layer): MenuItem => ({
    label: t(`map.layers.${layer}`),
    icon: layer === 'deals' ? 'briefcase-outline' : 'people-outline',
    isSelected: layer === currentLayer,
    onPress: () => setMapState({ layer }),
  }));
  const showAllItem: MenuItem = {
    label: t('map.layers.showAllPins'),
    icon: 'scan-outline',
    onPress: onShowAllPins,
  };

  function showUserLocation(): void {
    locateUser.mutate(undefined, { onSuccess: (cameraTarget) => setMapState({ cameraTarget }) });
  }

  return (
    <Column gap={12} align="center" style={overlayStyles.passThrough}>
      {hasPins && <LassoButton />}
      <Menu
        items={hasPins ? [...layerItems, showAllItem] : layerItems}
        renderAnchor={(openMenu) => (
          <ControlButton icon="layers-outline" label={t('map.layers.title')} onPress={openMenu} />
        )}
      />
      <ControlButton
        icon="locate-outline"
        label={t('map.location.locateMe')}
        disabled={locateUser.isPending}
        onPress={showUserLocation}
      />
      <QuickAddButton />
    </Column>
  );
}

function ControlButton(props: Required<Action> & { disabled?: boolean }): ReactNode {
  return <IconButton {...props} background="surface" isFloating />;
}
