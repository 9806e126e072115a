import type { ReactNode } from 'react';
import { MapRecordList } from '@/components/map/MapRecordList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel, PANEL_PADDING } from '@/components/ui/Panel';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { MapLayer } from '@/domain/map/pins';
import { useMapListCounts } from '@/hooks/useMapLists';

/** Lists the contacts or deals that share one position. */
export function PinListPanel({ layer, ids }: { layer: MapLayer; ids: string[] }): ReactNode {
  const { t } = useI18n();
  const { pushPanel } = useInspector();
  const count = useMapListCounts({ ids }).data?.[layer] ?? ids.length;
  return (
    <Panel title={t(`map.atThisPosition.${layer}`, { count })}>
      <MapRecordList
        layer={layer}
        query={{ ids }}
        contentStyle={{ paddingHorizontal: PANEL_PADDING }}
        emptyState={
          <EmptyState
            icon="location-outline"
            tone="neutral"
            title={t('map.atThisPosition.empty')}
          />
        }
        onPress={({ contactId, dealId }) =>
          dealId ? pushPanel('Deal', { dealId }) : pushPanel('Contact', { contactId })
        }
      />
    </Panel>
  );
}
