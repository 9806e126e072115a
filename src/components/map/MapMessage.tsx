import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NoContactsState } from '@/components/contacts/NoContactsState';
import { Card } from '@/components/ui/Card';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useMapState, useSetMapState } from '@/context/MapStateContext';
import { countActiveCriteria, EMPTY_FILTER } from '@/domain/filters/recordFilter';
import type { PinRecord } from '@/domain/map/pins';
import { useContactCount } from '@/hooks/useContacts';

/** Explains a map without pins. */
export function MapMessage({ query }: { query: UseQueryResult<PinRecord[]> }): ReactNode {
  const { t } = useI18n();
  const layer = useMapState('layer');
  const isFiltered = countActiveCriteria(useMapState('filter')) > 0;
  const setMapState = useSetMapState();
  const contactCount = useContactCount().data;
  const hasNoPins = query.data?.length === 0 && !query.isPlaceholderData;

  function renderState(): ReactNode {
    if (query.isError) {
      return <ErrorState onRetry={query.refetch} />;
    }
    if (contactCount === 0) {
      return <NoContactsState />;
    }
    if (hasNoPins && isFiltered) {
      return (
        <EmptyState
          icon="funnel-outline"
          tone="neutral"
          title={t('map.filters.noResults')}
          action={{
            label: t('map.filters.clear'),
            onPress: () => setMapState({ filter: EMPTY_FILTER }),
          }}
        />
      );
    }
    if (hasNoPins && layer === 'deals') {
      return (
        <EmptyState
          icon="briefcase-outline"
          title={t('map.layers.noDeals')}
          action={{
            label: t('map.layers.showContacts'),
            onPress: () => setMapState({ layer: 'contacts' }),
          }}
        />
      );
    }
    return null;
  }

  const state = renderState();
  return (
    state && (
      <Card isFloating style={styles.card}>
        {state}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  // Without a definite width, Yoga grows the card's content to the height of the map.
  card: { width: '100%', maxWidth: 414, alignSelf: 'center', borderRadius: RADIUS.panel },
});
