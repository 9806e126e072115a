import { sumBy } from 'es-toolkit';
import { Fragment, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ROUTE_PANEL_PADDING, RouteMapLayout } from '@/components/routes/RouteMapLayout';
import { RoutePanelFooter } from '@/components/routes/RoutePanelFooter';
import { RoutePanelHeader } from '@/components/routes/RoutePanelHeader';
import { RouteTotals } from '@/components/routes/RouteTotals';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import { listProposedPlans, type UnplannedVisit, type WeekProposal } from '@/domain/week/proposal';
import type { ProposedStop } from '@/domain/week/proposalEdits';
import { listWeekDates, sumTravel } from '@/domain/week/week';
import { useConfirmProposal, useMeasuredProposal } from '@/hooks/useWeekProposal';
import { describeWeek } from '../weekText';
import { KeptRouteSection } from './KeptRouteSection';
import { type ProposalFilter, ProposalFilterChips } from './ProposalFilterChips';
import { ProposalMap } from './ProposalMap';
import { ProposedDaySection } from './ProposedDaySection';
import { ProposedStopSheet } from './ProposedStopSheet';
import { UnplannedSection } from './UnplannedSection';
import { UnplannedVisitSheet } from './UnplannedVisitSheet';

interface Props {
  firstDate: LocalDate;
  proposal: WeekProposal;
  onChange: (proposal: WeekProposal) => void;
  onAdjust: () => void;
  onOutdated: () => void;
  onSaved: () => void;
}

export function ProposalReview({ firstDate, onChange, ...props }: Props): ReactNode {
  const i18n = useI18n();
  const { t, formatNumber } = i18n;
  const proposal = useMeasuredProposal(props.proposal);
  const confirmation = useConfirmProposal();
  const [filter, setFilter] = useState<ProposalFilter>('all');
  const [selectedStop, setSelectedStop] = useState<ProposedStop | null>(null);
  const [selectedVisit, setSelectedVisit] = useState<UnplannedVisit | null>(null);
  const plans = listProposedPlans(proposal);
  const shownDays = proposal.days.filter(({ plan }) => filter === 'all' || filter === plan.date);
  const keptRoutes = filter === 'all' ? proposal.keptRoutes : [];
  const showsUnplanned = filter === 'all' || filter === 'unplanned';

  /** Shows the day that received a stop, so that a warning about it is in view. */
  function applyMove(editedProposal: WeekProposal, targetDate: LocalDate): void {
    onChange(editedProposal);
    setFilter(targetDate);
  }

  function confirmProposal(): void {
    confirmation.mutate(proposal, {
      onSuccess: (isSaved) => (isSaved ? props.onSaved() : props.onOutdated()),
    });
  }

  return (
    <RouteMapLayout
      map={
        <ProposalMap
          plans={shownDays.map((day) => day.plan)}
          unplannedVisits={showsUnplanned ? proposal.unplannedVisits : []}
          onPressStop={setSelectedStop}
          onPressVisit={setSelectedVisit}
        />
      }
    >
      <RoutePanelHeader
        title={t('visits.proposal.title')}
        subtitle={describeWeek(firstDate, i18n)}
      />
      <ProposalFilterChips proposal={proposal} value={filter} onChange={setFilter} />
      <ScrollView key={filter} contentContainerStyle={styles.body}>
        {filter === 'all' && (
          <Column gap={8}>
            <RouteTotals
              travel={sumTravel(plans)}
              visitsText={formatNumber(sumBy(plans, (plan) => plan.stops.length))}
            />
            <Text variant="secondary" color="textMuted">
              {t('visits.proposal.unsaved')}
            </Text>
          </Column>
        )}
        {listWeekDates(firstDate).map((date) => (
          <Fragment key={date}>
            {keptRoutes
              .filter((route) => route.date === date)
              .map((route) => (
                <KeptRouteSection key={route.id} route={route} />
              ))}
            {shownDays
              .filter((day) => day.plan.date === date)
              .map((day) => (
                <ProposedDaySection key={date} day={day} onPressStop={setSelectedStop} />
              ))}
          </Fragment>
        ))}
        {showsUnplanned && <UnplannedSection proposal={proposal} onPressVisit={setSelectedVisit} />}
      </ScrollView>
      <RoutePanelFooter>
        <Button label={t('visits.proposal.adjust')} variant="tonal" fill onPress={props.onAdjust} />
        <Button
          label={t('visits.proposal.confirm')}
          icon="checkmark"
          isLoading={confirmation.isPending}
          disabled={plans.length === 0 || proposal.days.some((day) => day.isMeasuring)}
          fill
          onPress={confirmProposal}
        />
      </RoutePanelFooter>
      {selectedStop && (
        <ProposedStopSheet
          proposal={proposal}
          source={selectedStop}
          onChange={onChange}
          onMove={applyMove}
          onClose={() => setSelectedStop(null)}
        />
      )}
      {selectedVisit && (
        <UnplannedVisitSheet
          proposal={proposal}
          visit={selectedVisit}
          onMove={applyMove}
          onClose={() => setSelectedVisit(null)}
        />
      )}
    </RouteMapLayout>
  );
}

const styles = StyleSheet.create({
  body: { gap: 20, padding: ROUTE_PANEL_PADDING, paddingTop: 8 },
});
