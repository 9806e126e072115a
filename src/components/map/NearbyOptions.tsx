import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Menu } from '@/components/ui/Menu';
import { PANEL_PADDING } from '@/components/ui/Panel';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import type { NearbyArea } from '@/hooks/useNearbyArea';

const ORIGIN_ICONS = {
  contact: 'person-outline',
  user: 'locate-outline',
  mapCenter: 'map-outline',
} as const;

export function NearbyOptions({ area }: { area: NearbyArea }): ReactNode {
  const { t, formatDistance } = useI18n();
  const { origin, radiusMeters } = area;
  const formatRadius = (meters: number): string =>
    t('map.nearby.radius', { distance: formatDistance(meters) });
  return (
    <Column style={{ paddingBottom: 8 }}>
      <ChipRow inset={PANEL_PADDING}>
        <Menu
          items={area.originOptions.map((option) => ({
            label: area.formatOrigin(option),
            icon: ORIGIN_ICONS[option],
            isSelected: option === origin,
            onPress: () => area.selectOrigin(option),
          }))}
          renderAnchor={(openMenu) => (
            <Chip
              label={area.formatOrigin(origin)}
              icon={ORIGIN_ICONS[origin]}
              trailingIcon="chevron-down"
              onPress={openMenu}
            />
          )}
        />
        <Menu
          items={area.radiusOptions.map((meters) => ({
            label: formatRadius(meters),
            isSelected: meters === radiusMeters,
            onPress: () => area.selectRadius(meters),
          }))}
          renderAnchor={(openMenu) => (
            <Chip
              label={formatRadius(radiusMeters)}
              trailingIcon="chevron-down"
              onPress={openMenu}
            />
          )}
        />
      </ChipRow>
    </Column>
  );
}
