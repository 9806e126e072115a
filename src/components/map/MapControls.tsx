import type { ReactNode } from 'react';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import type { Action } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useMapState, useSetMapState } from '@/context/MapStateContext';
import { MAP_LAYERS } from '@/domain/map/pins';
import { useLocateUser } from '@/hooks/useUserLocation';
import { LassoButton } from './LassoButton';
import { overlayStyles } from './overlayStyles';

export function MapControls({ hasPins }: { hasPins: boolean }): ReactNode {
  const { t } = useI18n();
  const locateUser = useLocateUser();
  const currentLayer = useMapState('layer');
  const setMapState = useSetMapState();

  function showUserLocation(): void {
    locateUser.mutate(undefined, { onSuccess: (cameraTarget) => setMapState({ cameraTarget }) });
  }

  return (
    <Column gap={12} align="center" style={overlayStyles.passThrough}>
      {hasPins && <LassoButton />}
      <Menu
        items={MAP_LAYERS.map((layer) => ({
          label: t(`map.layers.${layer}`),
          icon: layer === 'deals' ? 'briefcase-outline' : 'people-outline',
          isSelected: layer === currentLayer,
          onPress: () => setMapState({ layer }),
        }))}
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
