import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { RouteMap } from '@/components/routes/RouteMap';
import { RouteMapLayout } from '@/components/routes/RouteMapLayout';
import { RoutePanelHeader } from '@/components/routes/RoutePanelHeader';
import { ErrorState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import { NO_START, type StartFields } from '@/domain/routes/route';
import type { WeekProposal } from '@/domain/week/proposal';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { usePlannerRecords } from '@/hooks/useWeekSetup';
import { isBackAction } from '@/navigation/backActions';
import { PlannerSetup } from './PlannerSetup';
import { ProposalReview } from './ProposalReview';

interface Props {
  firstDate: LocalDate;
  onChangeWeek: (firstDate: LocalDate) => void;
  onClose: () => void;
}

/** Plan my week: the settings, and then the proposal, which exists only in this state. */
export function WeekPlanner({ firstDate, onChangeWeek, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { data: records, error, refetch } = usePlannerRecords(firstDate);
  const [startChanges, setStartChanges] = useState<Partial<StartFields>>({});
  const [proposal, setProposal] = useState<WeekProposal | null>(null);

  usePreventRemove(true, async ({ data: { action } }) => {
    if (proposal && !(await confirmDiscard())) {
      return;
    }
    if (isBackAction(action)) {
      onClose();
    } else {
      navigation.dispatch(action);
    }
  });

  async function returnToSettings(): Promise<void> {
    if (await confirmDiscard()) {
      setProposal(null);
    }
  }

  if (proposal) {
    return (
      <ProposalReview
        firstDate={firstDate}
        proposal={proposal}
        onChange={setProposal}
        onAdjust={returnToSettings}
        onOutdated={() => setProposal(null)}
        onSaved={onClose}
      />
    );
  }
  if (!records) {
    return (
      <RouteMapLayout map={<RouteMap points={[]} />}>
        <RoutePanelHeader title={t('visits.planner.title')} />
        {error ? <ErrorState onRetry={refetch} /> : <Skeleton />}
      </RouteMapLayout>
    );
  }
  return (
    <PlannerSetup
      firstDate={firstDate}
      records={records}
      start={{ ...NO_START, ...records.latestStart, ...startChanges }}
      onChangeStart={(changes) => setStartChanges((current) => ({ ...current, ...changes }))}
      onChangeWeek={onChangeWeek}
      onProposed={setProposal}
    />
  );
}
