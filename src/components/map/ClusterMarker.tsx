import { memo, type ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { arePinRecordsEqual, type PinCluster } from '@/domain/map/pins';
import type { Stage } from '@/domain/stages/stage';
import { GroupMarker } from './GroupMarker';

interface Props {
  cluster: PinCluster;
  stages: Stage[];
  onPress: (cluster: PinCluster) => void;
}

export const ClusterMarker = memo(function ClusterMarker({
  cluster,
  stages,
  onPress,
}: Props): ReactNode {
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
}, arePropsEqual);

/** Compares `cluster` by value, because every index rebuild creates it again. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.stages === next.stages &&
    previous.onPress === next.onPress &&
    previous.cluster.lat === next.cluster.lat &&
    previous.cluster.lng === next.cluster.lng &&
    arePinRecordsEqual(previous.cluster.records, next.cluster.records)
  );
}
