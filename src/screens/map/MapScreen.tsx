import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LassoCanvas } from '@/components/map/LassoCanvas';
import { MapActionBar } from '@/components/map/MapActionBar';
import { MapControls } from '@/components/map/MapControls';
import { MapMessage } from '@/components/map/MapMessage';
import { MapToolbar } from '@/components/map/MapToolbar';
import { overlayStyles } from '@/components/map/overlayStyles';
import { PinMap } from '@/components/map/PinMap';
import { StageLegend } from '@/components/map/StageLegend';
import { Column, Row } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import { useMapState } from '@/context/MapStateContext';
import type { PinRecord } from '@/domain/map/pins';
import { useLasso } from '@/hooks/useLasso';
import { useLayout } from '@/hooks/useLayout';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useIsMapCovered, useMapInsets } from '@/hooks/useMapInsets';
import { usePinRecords } from '@/hooks/usePinRecords';

const NO_RECORDS: PinRecord[] = [];
const OVERLAY_MARGIN = 16;
const SEARCH_BAR_HEIGHT = 64;

export function MapScreen(): ReactNode {
  const { isPhone } = useLayout();
  const insets = useMapInsets();
  const isCovered = useIsMapCovered();
  const isDrawingLasso = useMapState('isDrawingLasso');
  const pinQuery = usePinRecords();
  const records = pinQuery.data ?? NO_RECORDS;
  const camera = useMapCamera(records);
  const lasso = useLasso(records, camera);
  const [barHeight, setBarHeight] = useState(0);

  const barSpace = barHeight > 0 && !isCovered ? barHeight + OVERLAY_MARGIN : 0;
  const hasLegend = records.length > 0 && !(isPhone && barHeight > 0);
  const aboveBar = { ...insets, bottom: insets.bottom + barSpace };
  // On a phone the action bar spans the map's width, so the provider's logo moves above it.
  const padding = { ...(isPhone ? aboveBar : insets), top: insets.top + SEARCH_BAR_HEIGHT };

  return (
    <Column fill style={!isPhone && styles.tabletFrame}>
      <PinMap records={records} camera={camera} padding={padding} />
      {!isCovered && !isDrawingLasso && (
        <>
          <Row align="flex-end" gap={12} style={[styles.layer, aboveBar]}>
            <Row fill style={overlayStyles.passThrough}>
              {hasLegend && <StageLegend />}
            </Row>
            <MapControls
              hasPins={records.length > 0}
              onShowAllPins={() => camera.fitPoints(records)}
            />
          </Row>
          <Column justify="center" style={[styles.layer, aboveBar]}>
            <MapMessage query={pinQuery} />
          </Column>
        </>
      )}
      {isDrawingLasso ? (
        <LassoCanvas onDrawEnd={lasso.selectInPath} />
      ) : (
        <Column style={[styles.layer, aboveBar]}>
          <MapToolbar resultCount={records.length} isCollapsed={isCovered} />
        </Column>
      )}
      {!isCovered && (
        <Column justify="flex-end" style={[styles.layer, insets]}>
          <Column
            style={overlayStyles.passThrough}
            onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
          >
            <MapActionBar mapCenter={camera.viewport} onSelectAll={lasso.selectInViewport} />
          </Column>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tabletFrame: { overflow: 'hidden', borderRadius: RADIUS.panel },
  layer: { position: 'absolute', left: 0, padding: OVERLAY_MARGIN, pointerEvents: 'box-none' },
});
