import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StopOrderButtons } from '@/components/routes/StopOrderButtons';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import { listContactIds } from '@/domain/routes/routePlan';
import type { WeekProposal } from '@/domain/week/proposal';
import {
  moveStopToDay,
  moveStopToIndex,
  type ProposedStop,
  removeProposedStop,
} from '@/domain/week/proposalEdits';
import { TargetDayList } from './TargetDayList';
import { VisitSheet } from './VisitSheet';

interface Props {
  proposal: WeekProposal;
  source: ProposedStop;
  onChange: (proposal: WeekProposal) => void;
  onMove: (proposal: WeekProposal, targetDate: LocalDate) => void;
  onClose: () => void;
}

export function ProposedStopSheet({
  proposal,
  source,
  onChange,
  onMove,
  onClose,
}: Props): ReactNode {
  const { t } = useI18n();
  const [[ownDay], otherDays] = partition(proposal.days, (day) => day.plan.date === source.date);
  const contactIds = listContactIds(ownDay?.plan.stops ?? []);

  function moveToDay(targetDate: LocalDate): void {
    onClose();
    onMove(moveStopToDay(proposal, source, targetDate), targetDate);
  }

  function removeStop(): void {
    onClose();
    onChange(removeProposedStop(proposal, source));
  }

  return (
    <VisitSheet visit={source} onRemove={removeStop} onClose={onClose}>
      <StopOrderButtons
        index={contactIds.indexOf(source.stop.contactId)}
        stopCount={contactIds.length}
        onMove={(targetIndex) => onChange(moveStopToIndex(proposal, source, targetIndex))}
      />
      {source.stop.appointmentTime === null && (
        <TargetDayList
          title={t('visits.proposal.moveTo')}
          days={otherDays}
          stop={source.stop}
          onSelect={moveToDay}
        />
      )}
    </VisitSheet>
  );
}
