import type { ReactNode } from 'react';
import { ROUTE_PANEL_PADDING } from '@/components/routes/RouteMapLayout';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import { joinNonEmpty } from '@/domain/text';
import { hasTimeConflict, type WeekProposal } from '@/domain/week/proposal';
import { getWeekdayColor } from '../weekdayColors';

export type ProposalFilter = 'all' | 'unplanned' | LocalDate;

interface Props {
  proposal: WeekProposal;
  value: ProposalFilter;
  onChange: (filter: ProposalFilter) => void;
}

/** Narrows the list and the map to one day, or to the visits that are not in the plan. */
export function ProposalFilterChips({ proposal, value, onChange }: Props): ReactNode {
  const { t, formatNumber, formatWeekday } = useI18n();
  const unplannedCount = proposal.unplannedVisits.length + proposal.omittedCount;
  return (
    <ChipRow inset={ROUTE_PANEL_PADDING}>
      <Chip label={t('common.all')} isSelected={value === 'all'} onPress={() => onChange('all')} />
      {unplannedCount > 0 && (
        <Chip
          label={joinNonEmpty([t('visits.unplanned.title'), formatNumber(unplannedCount)])}
          isSelected={value === 'unplanned'}
          onPress={() => onChange('unplanned')}
        />
      )}
      {proposal.days.map((day) => (
        <Chip
          key={day.plan.date}
          label={formatWeekday(day.plan.date)}
          dotColor={getWeekdayColor(day.plan.date)}
          trailingIcon={hasTimeConflict(day) ? 'warning' : undefined}
          isSelected={value === day.plan.date}
          onPress={() => onChange(day.plan.date)}
        />
      ))}
    </ChipRow>
  );
}
