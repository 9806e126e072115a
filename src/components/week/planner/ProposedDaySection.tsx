import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScheduleWarnings } from '@/components/routes/ScheduleWarnings';
import { StopBadge } from '@/components/routes/StopBadge';
import { StopTimes } from '@/components/routes/StopTimes';
import { describeTravel } from '@/components/routes/travelText';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { getCurrentPath, needsPath } from '@/domain/routes/routePath';
import { calculateDaySchedule, countOvertimeMinutes } from '@/domain/week/proposal';
import type { ProposedStop } from '@/domain/week/proposalEdits';
import type { MeasuredDay } from '@/hooks/useWeekProposal';
import { DayHeader } from '../DayHeader';
import { getWeekdayColor } from '../weekdayColors';

const BADGE_SIZE = 24;

interface Props {
  day: MeasuredDay;
  onPressStop: (stop: ProposedStop) => void;
}

export function ProposedDaySection({ day, onPressStop }: Props): ReactNode {
  const i18n = useI18n();
  const { t, formatDuration, formatLongDate, formatTime } = i18n;
  const { plan } = day;
  const { date, stops } = plan;
  const schedule = calculateDaySchedule(day);
  const overtimeMinutes = countOvertimeMinutes(day);
  const details = [
    t('routes.stopCount', { count: stops.length }),
    describeTravel(getCurrentPath(plan), i18n),
    schedule && t('routes.editor.endTime', { time: formatTime(schedule.end) }),
  ];

  return (
    <Column role="group" aria-label={formatLongDate(date)} gap={8}>
      <DayHeader
        date={date}
        details={stops.length > 0 ? details : [t('visits.proposal.freeDay')]}
      />
      {overtimeMinutes > 0 && (
        <Banner
          icon="time-outline"
          tone="warning"
          message={t('visits.proposal.overtime', {
            duration: formatDuration(overtimeMinutes * 60),
          })}
        />
      )}
      <ScheduleWarnings plan={plan} schedule={schedule} />
      {needsPath(plan) && !day.isMeasuring && (
        <Banner
          icon="cloud-offline-outline"
          tone="warning"
          message={t('visits.proposal.unchecked')}
          actions={[{ label: t('common.retry'), onPress: day.retry }]}
        />
      )}
      {stops.length > 0 && (
        <View role="list">
          <ListGroup>
            {stops.map((stop, index) => (
              <View
                key={stop.contactId}
                role="listitem"
                aria-label={t('routes.stop.marker', { number: index + 1, name: stop.name })}
              >
                <ListRow
                  title={stop.name}
                  subtitle={stop.contact.address?.city}
                  leading={
                    <StopBadge
                      number={index + 1}
                      status={stop.status}
                      color={getWeekdayColor(date)}
                      size={BADGE_SIZE}
                    />
                  }
                  value={<StopTimes plan={plan} stop={stop} schedule={schedule} />}
                  onPress={() => onPressStop({ stop, date })}
                />
              </View>
            ))}
          </ListGroup>
        </View>
      )}
      {day.savedRoute && (
        <Text variant="secondary" color="textMuted">
          {t('visits.proposal.updatesRoute')}
        </Text>
      )}
    </Column>
  );
}
