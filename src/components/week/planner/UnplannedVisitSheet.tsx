import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import type { UnplannedVisit, WeekProposal } from '@/domain/week/proposal';
import { addUnplannedVisit, listTargetDays } from '@/domain/week/proposalEdits';
import { TargetDayList } from './TargetDayList';
import { VisitSheet } from './VisitSheet';

interface Props {
  proposal: WeekProposal;
  visit: UnplannedVisit;
  onMove: (proposal: WeekProposal, targetDate: LocalDate) => void;
  onClose: () => void;
}

export function UnplannedVisitSheet({ proposal, visit, onMove, onClose }: Props): ReactNode {
  const { t } = useI18n();

  function addToDay(targetDate: LocalDate): void {
    onClose();
    onMove(addUnplannedVisit(proposal, visit, targetDate), targetDate);
  }

  return (
    <VisitSheet visit={visit} onClose={onClose}>
      <Banner
        icon="information-circle-outline"
        tone="neutral"
        message={t(`visits.unplanned.reasons.${visit.reason}`)}
      />
      <TargetDayList
        title={t('visits.proposal.addTo')}
        days={listTargetDays(proposal, visit)}
        stop={visit.stop}
        onSelect={addToDay}
      />
    </VisitSheet>
  );
}
