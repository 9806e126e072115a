import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ColorDot } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import { MAX_STOP_COUNT } from '@/domain/routes/route';
import type { PlanStop } from '@/domain/routes/routePlan';
import { joinNonEmpty } from '@/domain/text';
import { calculateDaySchedule, type ProposedDay } from '@/domain/week/proposal';
import { findMoveRefusal } from '@/domain/week/proposalEdits';
import { getWeekdayColor } from '../weekdayColors';

interface Props {
  title: string;
  days: ProposedDay[];
  stop: PlanStop;
  onSelect: (date: LocalDate) => void;
}

/** The days that `stop` can go to. A day that cannot take it says why. */
export function TargetDayList({ title, days, stop, onSelect }: Props): ReactNode {
  const { t, formatLongDate, formatTime } = useI18n();
  const refusalTexts = {
    duplicate: t('visits.proposal.alreadyOnDay'),
    limit: t('routes.addition.limit', { max: MAX_STOP_COUNT }),
  };

  function describeDay(day: ProposedDay): string {
    const count = day.plan.stops.length;
    const schedule = calculateDaySchedule(day);
    return joinNonEmpty([
      count > 0 ? t('routes.stopCount', { count }) : t('visits.proposal.freeDay'),
      schedule && t('routes.editor.endTime', { time: formatTime(schedule.end) }),
    ]);
  }

  if (days.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListGroup>
        {days.map((day) => {
          const { date } = day.plan;
          const refusal = findMoveRefusal(day.plan, stop);
          return (
            <ListRow
              key={date}
              title={formatLongDate(date)}
              subtitle={refusal ? refusalTexts[refusal] : describeDay(day)}
              leading={<ColorDot color={getWeekdayColor(date)} size={12} />}
              hasChevron={!refusal}
              onPress={refusal ? undefined : () => onSelect(date)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
