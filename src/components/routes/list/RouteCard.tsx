import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getWeekdayColor } from '@/components/week/weekdayColors';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { getCurrentPath, listWaypoints } from '@/domain/routes/routePath';
import { listStopNames, type RoutePlan } from '@/domain/routes/routePlan';
import { joinNonEmpty } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';
import { useMemberName } from '@/hooks/useMembers';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useMeasuredRoute } from '@/hooks/useRoutePaths';
import { useIsOwnRoute } from '@/hooks/useRoutes';
import { RouteMenu } from '../RouteMenu';
import { RoutePhasePill } from '../RoutePhasePill';
import { summarizeStopNames } from '../stopNamesText';
import { describeTravel } from '../travelText';
import { RouteThumbnail } from './RouteThumbnail';

const MAX_NAME_COUNT = 3;

export function RouteCard({ storedPlan }: { storedPlan: RoutePlan }): ReactNode {
  const i18n = useI18n();
  const { plan } = useMeasuredRoute(storedPlan);
  const { openRoute } = useRouteNavigation();
  const { hasLargeText } = useLayout();
  const isOwnRoute = useIsOwnRoute(plan);
  const ownerName = useMemberName(plan.ownerId);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openRoute(plan.id)} style={styles.content}>
        {!hasLargeText && (
          <RouteThumbnail points={listWaypoints(plan)} color={getWeekdayColor(plan.date)} />
        )}
        <Column fill>
          <Row wrap style={styles.heading}>
            <Text variant="bodyStrong">
              {joinNonEmpty([i18n.formatWeekday(plan.date), i18n.formatRelativeDate(plan.date)])}
            </Text>
            <RoutePhasePill route={plan} />
          </Row>
          <Text variant="secondary">
            {joinNonEmpty([
              i18n.t('routes.stopCount', { count: plan.stops.length }),
              describeTravel(getCurrentPath(plan), i18n),
            ])}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {joinNonEmpty([
              isOwnRoute ? null : ownerName,
              summarizeStopNames(listStopNames(plan.stops), MAX_NAME_COUNT, i18n),
            ])}
          </Text>
        </Column>
      </Touchable>
      <RouteMenu plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 8 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 4,
    borderRadius: RADIUS.card,
  },
  heading: { rowGap: 0 },
});
