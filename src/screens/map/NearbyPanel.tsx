import type { ReactNode } from 'react';
import { NearbyCard } from '@/components/map/NearbyCard';
import { NearbyOptions } from '@/components/map/NearbyOptions';
import { TargetRouteChip } from '@/components/routes/TargetRouteChip';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Panel, PANEL_PADDING, PanelBody } from '@/components/ui/Panel';
import { useI18n } from '@/context/I18nContext';
import { useMapState, useSetMapState } from '@/context/MapStateContext';
import { countActiveCriteria, EMPTY_FILTER } from '@/domain/filters/recordFilter';
import { type NearbyArea, type OriginContact, useNearbyArea } from '@/hooks/useNearbyArea';
import { useNearbyContacts, useNearbyCount } from '@/hooks/useNearbyContacts';

interface Props {
  /** The contact to search around, whose pin the map selects. */
  contactId?: string;
  contact?: OriginContact;
}

/** Lists the contacts that match the map's filter within a radius, nearest first. */
export function NearbyPanel({ contactId, contact }: Props): ReactNode {
  const { t } = useI18n();
  const filter = useMapState('filter');
  const area = useNearbyArea(contact);
  const { center, radiusMeters } = area;
  const query = { center, radiusMeters, filter, excludedId: contactId };
  const contactList = useNearbyContacts(query);
  const count = useNearbyCount(query).data;
  const isFiltered = countActiveCriteria(filter) > 0;
  const countKey = isFiltered ? 'map.nearby.filteredCount' : 'map.resultCount.contacts';

  return (
    <Panel
      title={t('map.nearby.title')}
      subtitle={count === undefined ? t('common.loading') : t(countKey, { count })}
      headerActions={<TargetRouteChip />}
    >
      <NearbyOptions area={area} />
      <PagedList
        query={contactList}
        contentStyle={{ paddingHorizontal: PANEL_PADDING }}
        emptyState={<NearbyEmptyState area={area} isFiltered={isFiltered} />}
        renderItem={(item) => <NearbyCard contact={item} center={center} />}
      />
    </Panel>
  );
}

function NearbyEmptyState({
  area,
  isFiltered,
}: {
  area: NearbyArea;
  isFiltered: boolean;
}): ReactNode {
  const { t, formatDistance } = useI18n();
  const setMapState = useSetMapState();
  const [widenAction] = area.radiusOptions
    .filter((meters) => meters > area.radiusMeters)
    .map((meters) => ({
      label: t('map.nearby.widen', { distance: formatDistance(meters) }),
      onPress: () => area.selectRadius(meters),
    }));
  const clearAction = {
    label: t('map.filters.clear'),
    onPress: () => setMapState({ filter: EMPTY_FILTER }),
  };
  const locateAction: Action | undefined =
    area.origin === 'mapCenter'
      ? {
          label: t('map.nearby.user'),
          icon: 'locate-outline',
          onPress: () => area.selectOrigin('user'),
        }
      : undefined;
  return (
    <PanelBody>
      <EmptyState
        icon="radio-outline"
        tone="neutral"
        title={t('map.nearby.empty')}
        action={widenAction}
        secondaryAction={isFiltered ? clearAction : locateAction}
      />
    </PanelBody>
  );
}
