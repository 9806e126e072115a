import type { ReactNode } from 'react';
import { GroupMarker } from './GroupMarker';
import { useI18n } from '@/context/I18nContext';
import type { PinCluster } from '@/domain/map/pins';
import type { Stage } from '@/domain/stages/stage';

interface Props {
  cluster: PinCluster;
  stages: Stage[];
  onPress: (cluster: PinCluster) => void;
}

export function ClusterMarker({ cluster, stages, onPress }: Props): ReactNode {
  const { t } = useI18n();
  const { records } = cluster;
  return (
    <GroupMarker
      coordinates={cluster}
      records={records}
      stages={stages}
      label={t('map.cluster', { count: records.length })}
      onPress={() => onPress(cluster)}
    />
  );
}
