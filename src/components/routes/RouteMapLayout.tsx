import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/components/ui/createStyles';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { SHELL_GAP } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useLayout } from '@/hooks/useLayout';

export const ROUTE_PANEL_PADDING = 16;
const PHONE_MAP_HEIGHTS = { small: '32%', large: '68%' } as const;

interface Props {
  /** A phone may omit it, which gives the panel the whole screen. */
  map: ReactNode;
  /** Floats over the top left corner of the map. */
  mapControl?: ReactNode;
  phoneMapSize?: keyof typeof PHONE_MAP_HEIGHTS;
  children: ReactNode;
}

/** A panel beside a map on a tablet, and below it on a phone. */
export function RouteMapLayout({
  map,
  mapControl,
  phoneMapSize = 'small',
  children,
}: Props): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const phoneInsets = { paddingTop: map ? 0 : insets.top, paddingBottom: insets.bottom };
  const phoneMapStyle = { height: PHONE_MAP_HEIGHTS[isExpanded ? 'large' : phoneMapSize] };

  return (
    <View style={isPhone ? styles.phone : styles.tablet}>
      <Column style={isPhone ? [styles.phonePanel, phoneInsets] : styles.tabletPanel}>
        {children}
      </Column>
      {map && (
        <View style={isPhone ? phoneMapStyle : styles.tabletMap}>
          {map}
          <Row justify="space-between" style={[styles.controls, { top: isPhone ? insets.top : 0 }]}>
            <View>{mapControl}</View>
            {isPhone && phoneMapSize !== 'large' && (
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
  tablet: { flex: 1, flexDirection: 'row', gap: SHELL_GAP },
  tabletPanel: {
    width: '50%',
    minWidth: 392,
    maxWidth: 420,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
  tabletMap: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.panel },
  phone: { flex: 1, flexDirection: 'column-reverse' },
  phonePanel: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: SHELL_GAP,
    pointerEvents: 'box-none',
  },
}));
