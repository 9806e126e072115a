import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FilterButton } from '@/components/filters/FilterButton';
import { FilterChips } from '@/components/filters/FilterChips';
import type { FilterProps } from '@/components/filters/filterProps';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useMapState, useSetMapState } from '@/context/MapStateContext';
import { useContactCount } from '@/hooks/useContacts';
import { useLayout } from '@/hooks/useLayout';
import { MapSearchResults } from './MapSearchResults';
import { overlayStyles } from './overlayStyles';
import { ResultCount } from './ResultCount';
import { UnplacedButton } from './UnplacedButton';

const SEARCH_WIDTH = 400;

interface Props {
  resultCount: number;
  /** Hides the filter chips and Nearby, while the inspector covers part of the map. */
  isCollapsed: boolean;
}

export const MapToolbar = memo(function MapToolbar({ resultCount, isCollapsed }: Props): ReactNode {
  const { t } = useI18n();
  const { isPhone, hasLargeText } = useLayout();
  const inspector = useInspector();
  const setMapState = useSetMapState();
  const [search, setSearch] = useState('');
  const hasContacts = useContactCount().data !== 0;
  const isSearching = search.trim() !== '';
  const hasFilterButton = isPhone || isCollapsed;
  const filterProps: FilterProps = {
    filter: useMapState('filter'),
    onChange: (filter) => setMapState({ filter }),
  };

  return (
    <Column gap={6} fill style={overlayStyles.passThrough}>
      <Row justify="space-between" style={overlayStyles.passThrough}>
        <Column fill style={!isPhone && styles.search}>
          <SearchField
            label={t('map.search')}
            placeholder={t(hasFilterButton || hasLargeText ? 'common.search' : 'map.search')}
            value={search}
            isFloating
            onChange={setSearch}
          />
        </Column>
        {hasFilterButton ? (
          <FilterButton {...filterProps} resultCount={resultCount} isFloating />
        ) : (
          <UnplacedButton />
        )}
      </Row>
      {isSearching && (
        <Column style={[styles.results, !isPhone && styles.search]}>
          <MapSearchResults search={search} onClear={() => setSearch('')} />
        </Column>
      )}
      {!isSearching && isCollapsed && (
        <Row style={overlayStyles.passThrough}>
          <UnplacedButton />
        </Row>
      )}
      {!isSearching && !isCollapsed && (
        <Row wrap style={[overlayStyles.passThrough, styles.chips]}>
          {hasContacts && !isPhone && <FilterChips {...filterProps} />}
          {hasContacts && (
            <Chip
              label={t('map.nearby.title')}
              icon="radio-outline"
              isFloating
              onPress={() => inspector.openPanel('Nearby', {})}
            />
          )}
          {isPhone && <UnplacedButton />}
          <ResultCount {...filterProps} count={resultCount} />
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  search: { maxWidth: SEARCH_WIDTH },
  results: { height: 380, flexShrink: 1 },
  chips: { rowGap: 0 },
});
