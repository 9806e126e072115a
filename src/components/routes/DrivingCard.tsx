import type { ReactNode } from 'react';
import { type Action, Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { parseLocalDate } from '@/domain/dates';
import { countVisitedStops, findNextStop, getRoutePhase } from '@/domain/routes/driving';
import { listStopNames, type RoutePlan } from '@/domain/routes/routePlan';
import { calculateSchedule, getVisitStart } from '@/domain/routes/schedule';
import { joinNonEmpty } from '@/domain/text';
import { useRouteDriving } from '@/hooks/useRouteDriving';
import { useCurrentMinute } from '@/hooks/useToday';
import { NextStopMenu } from './NextStopMenu';
import { RouteProgress } from './RouteProgress';

interface Props {
  plan: RoutePlan;
  onPress?: () => void;
}

interface CardContent {
  caption: string;
  title: string;
  detail?: string;
  actions: Action[];
  menu?: ReactNode;
}

/** The progress of a saved route, and the next step: start it, drive to a stop or finish it. */
export function DrivingCard({ plan, onPress }: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { caption, title, detail, actions, menu } = useCardContent(plan);
  return (
    <Column role="group" aria-label={t('routes.driving.todayRoute')} gap={12} style={styles.card}>
      <Row align="flex-start">
        <Touchable onPress={onPress} style={styles.heading}>
          <Text variant="secondaryStrong" color="onBrandMuted">
            {caption}
          </Text>
          <Text variant="title" color="onBrand" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {detail ? (
            <Text variant="secondary" color="onBrandMuted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Touchable>
        {menu}
      </Row>
      <RouteProgress stops={plan.stops} />
      {actions.length > 0 && (
        <Row align="stretch" wrap>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              variant={index === 0 ? 'onBrand' : 'onBrandTonal'}
              fill
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

function useCardContent(plan: RoutePlan): CardContent {
  const { t, formatList, formatTime } = useI18n();
  const now = new Date(useCurrentMinute());
  const driving = useRouteDriving(plan);
  const phase = getRoutePhase(plan);
  const stop = findNextStop(plan);
  const count = plan.stops.length;

  if (phase === 'planned') {
    const startTime = formatTime(parseLocalDate(plan.date, plan.startTime));
    return {
      caption: joinNonEmpty([t('routes.driving.todayRoute'), startTime]),
      title: t('routes.stopCount', { count }),
      detail: formatList(listStopNames(plan.stops)),
      actions: [
        { label: t('routes.driving.start'), icon: 'navigate', onPress: driving.startRoute },
      ],
    };
  }
  if (phase === 'done' || !stop) {
    return {
      caption: t(phase === 'done' ? 'routes.driving.finished' : 'routes.driving.todayRoute'),
      title: t('routes.driving.visitedCount', { visited: countVisitedStops(plan), count }),
      actions:
        phase === 'done'
          ? []
          : [{ label: t('routes.driving.finish'), icon: 'flag', onPress: driving.finishRoute }],
    };
  }
  const visitStart = getVisitStart(plan, calculateSchedule(plan, now), stop);
  return {
    caption: joinNonEmpty([
      t('routes.driving.nextStop'),
      t('routes.driving.position', { number: plan.stops.indexOf(stop) + 1, total: count }),
      visitStart && formatTime(visitStart),
    ]),
    title: stop.name,
    actions: [
      {
        label: t('contacts.actions.directions'),
        icon: 'navigate',
        onPress: () => driving.showDirections(stop),
      },
      {
        label: t('routes.driving.checkIn'),
        icon: 'checkmark',
        onPress: () => driving.checkIn(stop),
      },
    ],
    menu: <NextStopMenu plan={plan} stop={stop} />,
  };
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colors.brand,
  },
  heading: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: RADIUS.badge },
  title: { fontSize: 22, lineHeight: 28 },
}));
