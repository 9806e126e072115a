import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/context/I18nContext';
import { getCurrentPath } from '@/domain/routes/routePath';
import { findUnplacedStop, type RoutePlan } from '@/domain/routes/routePlan';
import type { Schedule } from '@/domain/routes/schedule';
import { allowsStraightLineOrder } from '@/domain/routes/straightLineOrder';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMapNavigation } from '@/hooks/useMapNavigation';
import { useMemberName } from '@/hooks/useMembers';
import type { MeasuredRoute } from '@/hooks/useRoutePaths';
import { useIsOwnRoute } from '@/hooks/useRoutes';
import { translateError } from '@/i18n/errorMessages';
import { ScheduleWarnings } from '../ScheduleWarnings';

/** Everything that keeps the route from being driven as shown. */
export function RouteNotices({
  plan,
  schedule,
  error,
  retry,
}: MeasuredRoute & { schedule: Schedule | null }): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const isOwnRoute = useIsOwnRoute(plan);
  const ownerName = useMemberName(plan.ownerId);
  const { startPinPlacement } = useMapNavigation();
  const unplacedStop = findUnplacedStop(plan);

  return (
    <>
      {!isOwnRoute && (
        <Banner
          icon="eye-outline"
          tone="neutral"
          message={
            ownerName
              ? t('routes.notices.readOnly', { name: ownerName })
              : t('routes.notices.readOnlyWithoutName')
          }
        />
      )}
      {!isOnline && plan.status !== 'done' && <OfflineBanner plan={plan} />}
      {isOnline && error && (
        <Banner
          icon="alert-circle"
          tone="error"
          message={translateError(t, error)}
          actions={[{ label: t('common.retry'), onPress: retry }]}
        />
      )}
      {unplacedStop && (
        <Banner
          icon="location-outline"
          tone="warning"
          message={t('routes.addition.noPosition.named', { name: unplacedStop.name })}
          actions={[
            {
              label: t('contacts.position.placeOnMap'),
              onPress: () =>
                startPinPlacement({ contactId: unplacedStop.contactId, coordinates: null }),
            },
          ]}
        />
      )}
      <ScheduleWarnings plan={plan} schedule={schedule} />
    </>
  );
}

function OfflineBanner({ plan }: { plan: RoutePlan }): ReactNode {
  const { t } = useI18n();
  const isOwnRoute = useIsOwnRoute(plan);
  if (getCurrentPath(plan)) {
    return (
      <Banner
        icon="cloud-offline-outline"
        tone="neutral"
        message={t('routes.notices.offlineStoredPath')}
      />
    );
  }
  const isStraightLineOrder = isOwnRoute && allowsStraightLineOrder(plan);
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="warning"
      message={t(
        isStraightLineOrder
          ? 'routes.notices.offlineStraightOrder'
          : 'routes.notices.offlineKeptOrder',
      )}
    />
  );
}
