import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HeaderAddButton } from '@/components/ui/HeaderAddButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useLayout } from '@/hooks/useLayout';
import { useViewWidth } from '@/hooks/useViewWidth';

const MIN_WIDTH_FOR_ONE_ROW = 820;
const MIN_WIDTH_FOR_BUTTON_LABELS = 1100;

interface Props {
  tabs: ReactNode;
  isSearchable: boolean;
  /** Renders the selected tab's own button, beside New deal. */
  renderTabAction: (hasLabel: boolean) => ReactNode;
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
  renderTabAction,
  search,
  onSearchChange,
  children,
}: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const { isPhone, gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const [width, measureWidth] = useViewWidth();
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const fitsOneRow = width >= MIN_WIDTH_FOR_ONE_ROW * fontScale;
  const hasButtonLabels = fitsOneRow ? width >= MIN_WIDTH_FOR_BUTTON_LABELS * fontScale : !isPhone;
  const isSearchVisible = isSearchable && (!isPhone || isSearchRequested || search !== '');
  const newDealButton = (
    <HeaderAddButton
      label={t('deals.new')}
      hasLabel={hasButtonLabels}
      onPress={() => inspector.openPanel('DealForm', {})}
    />
  );
  const tabAction = renderTabAction(hasButtonLabels);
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
    <Column fill onLayout={measureWidth}>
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
              {tabAction}
              {newDealButton}
            </Row>
          ) : (
            <Row gap={12} style={styles.actions}>
              {fitsOneRow && tabs}
              <Row
                gap={12}
                justify="flex-end"
                style={fitsOneRow && (hasButtonLabels ? styles.criteria : styles.narrowCriteria)}
              >
                {fitsOneRow && isSearchVisible && <Column fill>{searchField}</Column>}
                {tabAction}
              </Row>
              {newDealButton}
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
  // The widths are fixed so that the tabs keep their position when the criteria are hidden.
  criteria: { width: 360, flexShrink: 1 },
  narrowCriteria: { width: 280, flexShrink: 1 },
  fullWidth: { width: '100%' },
  search: { flexGrow: 1, flexBasis: 200 },
  content: { paddingTop: 8 },
});
