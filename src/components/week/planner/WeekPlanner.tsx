import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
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
  /** True if going back returns to Week view instead of the previous screen. */
  coversOverview: boolean;
  onChangeWeek: (firstDate: LocalDate) => void;
  onShowOverview: () => void;
}

/** Plan my week: the settings, and then the proposal, which exists only in this state. */
export function WeekPlanner({
  firstDate,
  coversOverview,
  onChangeWeek,
  onShowOverview,
}: Props): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { data: records, error, refetch } = usePlannerRecords(firstDate);
  const [startChanges, setStartChanges] = useState<Partial<StartFields>>({});
  const [proposal, setProposal] = useState<WeekProposal | null>(null);
  const [editedProposal, setEditedProposal] = useState<WeekProposal | null>(null);

  function discardProposal(): void {
    setProposal(null);
    setEditedProposal(null);
  }

  async function returnToSettings(): Promise<void> {
    if (!editedProposal || (await confirmDiscard())) {
      discardProposal();
    }
  }

  async function leaveScreen(action: NavigationAction): Promise<void> {
    if (!proposal || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(proposal !== null || coversOverview, ({ data: { action } }) => {
    if (!isBackAction(action)) {
      void leaveScreen(action);
    } else if (proposal) {
      void returnToSettings();
    } else {
      onShowOverview();
    }
  });

  if (proposal) {
    return (
      <ProposalReview
        firstDate={firstDate}
        proposal={editedProposal ?? proposal}
        onChange={setEditedProposal}
        onAdjust={returnToSettings}
        onOutdated={discardProposal}
        onSaved={onShowOverview}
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
