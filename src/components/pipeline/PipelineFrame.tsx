import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useLayout } from '@/hooks/useLayout';

const MIN_WIDTH_FOR_ONE_ROW = 820;

interface Props {
  tabs: ReactNode;
  searchField: ReactNode;
  filterButton: ReactNode;
  children: (width: number) => ReactNode;
}

/** Puts the tabs and the search beside the title, or below it where the main area is narrow. */
export function PipelineFrame({ tabs, searchField, filterButton, children }: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const { isPhone, gutter } = useLayout();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const fitsOneRow = width >= MIN_WIDTH_FOR_ONE_ROW * fontScale;
  const newDeal = { label: t('deals.new'), onPress: () => inspector.openPanel('DealForm', {}) };

  return (
    // A hidden tab is laid out with width 0.
    <Column fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Screen
        kind="tab"
        title={t('navigation.Pipeline')}
        headerActions={
          <Row gap={isPhone ? 8 : 12} style={styles.actions}>
            {fitsOneRow && tabs}
            {fitsOneRow && <View style={styles.inlineSearch}>{searchField}</View>}
            {filterButton}
            {isPhone ? (
              <IconButton {...newDeal} icon="add" color="onPrimary" background="primary" />
            ) : (
              <Button {...newDeal} icon="add" />
            )}
          </Row>
        }
      >
        {!fitsOneRow && (
          <Row wrap style={{ paddingHorizontal: gutter }}>
            <View style={isPhone && styles.fullWidth}>{tabs}</View>
            <View style={styles.search}>{searchField}</View>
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
  inlineSearch: { width: 220, flexShrink: 1 },
  fullWidth: { width: '100%' },
  search: { flexGrow: 1, flexBasis: 200 },
  content: { paddingTop: 8 },
});
