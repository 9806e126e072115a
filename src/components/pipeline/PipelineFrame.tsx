import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useLayout } from '@/hooks/useLayout';

const MIN_WIDTH_FOR_ONE_ROW = 820;

interface Props {
  tabs: ReactNode;
  /** False hides the search and `filterButton`. */
  isSearchable: boolean;
  filterButton: ReactNode;
  search: string;
  onSearchChange: (search: string) => void;
  children: (width: number) => ReactNode;
}

/**
 * Puts the tabs and the search beside the title, or below it where the main area is narrow. A phone
 * shows the search on request, to leave room for the cards.
 */
export function PipelineFrame({
  tabs,
  isSearchable,
  filterButton,
  search,
  onSearchChange,
  children,
}: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const { isPhone, gutter } = useLayout();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const fitsOneRow = width >= MIN_WIDTH_FOR_ONE_ROW * fontScale;
  const isSearchVisible = isSearchable && (!isPhone || isSearchRequested || search !== '');
  const newDeal = { label: t('deals.new'), onPress: () => inspector.openPanel('DealForm', {}) };
  const searchField = (
    <SearchField
      label={t('pipeline.search')}
      value={search}
      autoFocus={isSearchRequested}
      onChange={onSearchChange}
    />
  );

  function toggleSearch(): void {
    setIsSearchRequested(!isSearchVisible);
    onSearchChange('');
  }

  return (
    // A hidden tab is laid out with width 0.
    <Column fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Screen
        kind="tab"
        title={t('navigation.Pipeline')}
        headerActions={
          isPhone ? (
            <Row>
              {isSearchable && (
                <IconButton
                  icon={isSearchVisible ? 'close' : 'search-outline'}
                  label={t(isSearchVisible ? 'pipeline.closeSearch' : 'pipeline.search')}
                  background="surface"
                  onPress={toggleSearch}
                />
              )}
              {isSearchable && filterButton}
              <IconButton {...newDeal} icon="add" color="onPrimary" background="primary" />
            </Row>
          ) : (
            <Row gap={12} style={styles.actions}>
              {fitsOneRow && tabs}
              <Row gap={12} style={fitsOneRow && styles.inlineCriteria}>
                {fitsOneRow && isSearchVisible && <Column fill>{searchField}</Column>}
                {isSearchable && filterButton}
              </Row>
              <Button {...newDeal} icon="add" />
            </Row>
          )
        }
      >
        {!fitsOneRow && (
          <Row wrap style={{ paddingHorizontal: gutter }}>
            <View style={isPhone && styles.fullWidth}>{tabs}</View>
            {isSearchVisible && <View style={styles.search}>{searchField}</View>}
          </Row>
        )}
        <Column fill style={styles.content}>
          {children(width)}
        </Column>
      </Screen>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '84%' },
  // The width is fixed so that the tabs keep their position when the criteria are hidden.
  inlineCriteria: { width: 360, flexShrink: 1 },
  fullWidth: { width: '100%' },
  search: { flexGrow: 1, flexBasis: 200 },
  content: { paddingTop: 8 },
});
