import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/components/ui/createStyles';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { SHELL_GAP } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useLayout } from '@/hooks/useLayout';

export const ROUTE_PANEL_PADDING = 16;

const STACKED_MAP_HEIGHTS = {
  largeText: '24%',
  phone: '32%',
  tablet: '42%',
  expanded: '68%',
} as const;

interface Props {
  /** A phone may omit it, which gives the panel the whole screen. */
  map: ReactNode;
  /** Floats over the top left corner of the map. */
  mapControl?: ReactNode;
  /** Expands a map that is above the panel, and hides the button that resizes it. */
  needsExpandedMap?: boolean;
  children: ReactNode;
}

/** A panel beside a map, or below it in a narrow portrait window. */
export function RouteMapLayout({ map, mapControl, needsExpandedMap, children }: Props): ReactNode {
  const { t } = useI18n();
  const { isPhone, hasInspectorColumn, hasLargeText } = useLayout();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isStacked = isPhone || (!hasInspectorColumn && height > width);
  const deviceSize = isPhone ? 'phone' : 'tablet';
  const defaultSize = hasLargeText ? 'largeText' : deviceSize;
  const mapHeight = STACKED_MAP_HEIGHTS[isExpanded || needsExpandedMap ? 'expanded' : defaultSize];
  const phoneInsets = { paddingTop: map ? 0 : insets.top, paddingBottom: insets.bottom };
  return (
    <View style={[isStacked ? styles.stacked : styles.sideBySide, !isPhone && styles.tablet]}>
      <Column
        style={[
          styles.panel,
          isStacked ? styles.fill : styles.sidePanel,
          isPhone ? phoneInsets : styles.tabletPanel,
        ]}
      >
        {children}
      </Column>
      {map && (
        <View
          style={[isStacked ? { height: mapHeight } : styles.fill, !isPhone && styles.tabletMap]}
        >
          {map}
          <Row justify="space-between" style={[styles.controls, { top: isPhone ? insets.top : 0 }]}>
            <View>{mapControl}</View>
            {isStacked && !needsExpandedMap && (
              <IconButton
                icon={isExpanded ? 'contract-outline' : 'expand-outline'}
                label={t(isExpanded ? 'routes.editor.collapseMap' : 'routes.editor.expandMap')}
                background="surface"
                isFloating
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
          </Row>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sideBySide: { flex: 1, flexDirection: 'row' },
  stacked: { flex: 1, flexDirection: 'column-reverse' },
  fill: { flex: 1 },
  panel: { overflow: 'hidden', backgroundColor: colors.surface },
  sidePanel: { width: '50%', minWidth: 392, maxWidth: 420 },
  tablet: { gap: SHELL_GAP },
  tabletPanel: { borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.panel },
  tabletMap: { overflow: 'hidden', borderRadius: RADIUS.panel },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: SHELL_GAP,
    pointerEvents: 'box-none',
  },
}));
