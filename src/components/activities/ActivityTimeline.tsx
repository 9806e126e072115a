import { Fragment, type ReactNode, useState } from 'react';
import { TimelinePhotos } from '@/components/photos/TimelinePhotos';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useTimeline } from '@/hooks/useActivities';
import { useCurrentMinute } from '@/hooks/useToday';
import type { ActivityScope } from '@/services/database/repositories/activityList';
import { TimelineRow } from './TimelineRow';

const ROWS_PER_PAGE = 15;

/** A section of a scrolling panel. It cannot be virtualized there, so it grows on request. */
export function ActivityTimeline(scope: ActivityScope): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const currentMinute = useCurrentMinute();
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  // The additional row shows whether earlier activities exist.
  const timeline = useTimeline(scope, rowLimit + 1);

  return (
    <Column>
      <SectionHeader title={t('activities.timeline.title')} />
      <QueryView query={timeline}>
        {(activities) => (
          <>
            {activities.length === 0 && (
              <Text variant="secondary" color="textMuted">
                {t('activities.timeline.empty')}
              </Text>
            )}
            {activities.slice(0, rowLimit).map((activity) => (
              <Fragment key={activity.id}>
                <TimelineRow
                  activity={activity}
                  currentTimeMs={currentMinute}
                  showsDeal={!scope.dealId}
                  onPress={() => inspector.pushPanel('ActivityForm', { activity })}
                />
                <TimelinePhotos activityId={activity.id} />
              </Fragment>
            ))}
            {activities.length > rowLimit && (
              <Button
                label={t('activities.timeline.showEarlier')}
                variant="text"
                isCompact
                onPress={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}
              />
            )}
          </>
        )}
      </QueryView>
    </Column>
  );
}
