import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { NoResults } from '@/components/ui/EmptyState';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useI18n } from '@/context/I18nContext';
import { useMapState } from '@/context/MapStateContext';
import { MAP_LAYERS, type MapLayer, type RecordReference } from '@/domain/map/pins';
import { useMapListCounts } from '@/hooks/useMapLists';
import { useZoomToContact } from '@/hooks/useMapNavigation';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { MapRecordList } from './MapRecordList';

interface Props {
  search: string;
  onClear: () => void;
}

export function MapSearchResults({ search, onClear }: Props): ReactNode {
  const { t } = useI18n();
  const openRecord = useOpenRecord();
  const zoomToContact = useZoomToContact();
  const mapLayer = useMapState('layer');
  const { data: counts = { contacts: 0, deals: 0 } } = useMapListCounts({ search });
  const [chosenLayer, setChosenLayer] = useState<MapLayer | null>(null);
  const layerWithResults = [mapLayer, ...MAP_LAYERS].find((candidate) => counts[candidate] > 0);
  const layer = chosenLayer ?? layerWithResults ?? mapLayer;

  async function showResult(reference: RecordReference): Promise<void> {
    Keyboard.dismiss();
    if (await openRecord(reference)) {
      zoomToContact(reference.contactId);
      onClear();
    }
  }

  return (
    <Card isFloating style={styles.card}>
      <SegmentedTabs
        options={MAP_LAYERS.map((value) => ({
          value,
          label: t('map.filters.withCount', {
            label: t(`map.layers.${value}`),
            count: counts[value],
          }),
        }))}
        value={layer}
        onChange={setChosenLayer}
      />
      <MapRecordList
        layer={layer}
        query={{ search }}
        emptyState={<NoResults onClear={onClear} />}
        onPress={showResult}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 8, padding: 8, paddingBottom: 0 },
});
