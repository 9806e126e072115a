import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/components/ui/createStyles';
import { getTint } from '@/components/ui/tint';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { findNextStop } from '@/domain/routes/driving';
import { getRouteLine } from '@/domain/routes/routePath';
import {
  getStartCoordinates,
  isRoutable,
  type PlanStop,
  type PlanFields,
} from '@/domain/routes/routePlan';
import type { MapMarkerProps } from '@/services/device/map';
import { StartBadge, STOP_BADGE_SIZE, StopBadge } from './StopBadge';

const BADGE_ANCHOR = { x: 0.5, y: 0.5 };
const COMPACT_BADGE_SIZE = 18;

interface Props {
  plan: PlanFields;
  /** A weekday's color. Defaults to the primary color. */
  color?: string;
  /** Uses smaller markers and a thinner line, for a map with several routes. */
  isCompact?: boolean;
  /** Draws the start marker elsewhere, while the user is choosing a new start point. */
  start?: Coordinates | null;
  onPressStop: (stop: PlanStop) => void;
}

/** A route's line, start point and numbered stops, for use inside a map. */
export function RouteLayer({
  plan,
  color,
  isCompact,
  start = getStartCoordinates(plan),
  onPressStop,
}: Props): ReactNode {
  const { t } = useI18n();
  const theme = useTheme();
  const { Polyline } = useAdapters().map;
  const { points, isStraight } = useMemo(() => getRouteLine(plan), [plan]);
  const nextStop = findNextStop(plan);
  const badgeSize = isCompact ? COMPACT_BADGE_SIZE : STOP_BADGE_SIZE;
  return (
    <>
      {points.length > 1 && (
        <Polyline
          points={points}
          color={color ? getTint(color, theme).text : theme.colors.primary}
          width={isStraight || isCompact ? 3 : 5}
          isDashed={isStraight}
        />
      )}
      {start && <StartMarker coordinates={start} size={badgeSize} />}
      {plan.stops.map(
        (stop, index) =>
          isRoutable(stop) && (
            <BadgeMarker
              key={[stop.contactId, index, stop.status, color].join()}
              coordinates={stop.coordinates}
              label={t('routes.stop.marker', { number: index + 1, name: stop.name })}
              zIndex={stop === nextStop ? 3 : 2}
              onPress={() => onPressStop(stop)}
            >
              <StopBadge number={index + 1} status={stop.status} color={color} size={badgeSize} />
            </BadgeMarker>
          ),
      )}
    </>
  );
}

export function StartMarker({
  coordinates,
  size,
}: {
  coordinates: Coordinates;
  size?: number;
}): ReactNode {
  const { t } = useI18n();
  return (
    <BadgeMarker coordinates={coordinates} label={t('routes.start.title')} zIndex={1}>
      <StartBadge size={size} />
    </BadgeMarker>
  );
}

function BadgeMarker({ children, ...marker }: Omit<MapMarkerProps, 'anchor'>): ReactNode {
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  return (
    <Marker {...marker} anchor={BADGE_ANCHOR}>
      <View style={styles.touchTarget}>
        <View style={styles.outline}>{children}</View>
      </View>
    </Marker>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { padding: 2, borderRadius: RADIUS.round, backgroundColor: colors.pinOutline },
}));
