import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { BADGE_ANCHOR, CountBadge } from './CountBadge';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import type { PinCluster } from '@/domain/map/pins';

export function ClusterMarker({
  cluster,
  onPress,
}: {
  cluster: PinCluster;
  onPress: () => void;
}): ReactNode {
  const { t } = useI18n();
  const { Marker } = useAdapters().map;
  const count = sumBy(cluster.pins, (pin) => pin.records.length);
  return (
    <Marker
      key={count}
      coordinates={cluster}
      label={t('map.cluster', { count })}
      anchor={BADGE_ANCHOR}
      zIndex={1}
      onPress={onPress}
    >
      <CountBadge count={count} />
    </Marker>
  );
}
