import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { StartPointSheets } from '@/components/routes/editor/StartPointSheets';
import { ROUTE_PANEL_PADDING, RouteMapLayout } from '@/components/routes/RouteMapLayout';
import { RoutePanelFooter } from '@/components/routes/RoutePanelFooter';
import { RoutePanelHeader } from '@/components/routes/RoutePanelHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MetricCard } from '@/components/ui/MetricCard';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { addLocalDays, type LocalDate } from '@/domain/dates';
import type { StartFields, StartPoint } from '@/domain/routes/route';
import { getStartCoordinates } from '@/domain/routes/routePlan';
import type { WeekProposal } from '@/domain/week/proposal';
import { DAYS_PER_WEEK } from '@/domain/week/week';
import { listScheduledVisits, listWeekVisits } from '@/domain/week/weekRequest';
import { hasValidHours, listWorkingDays } from '@/domain/week/workingDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStartPointPicker } from '@/hooks/useStartPointPicker';
import { useCurrentMinute, useToday } from '@/hooks/useToday';
import { useProposeWeek } from '@/hooks/useWeekProposal';
import { type PlannerRecords, usePlannerSettings } from '@/hooks/useWeekSetup';
import { translateError } from '@/i18n/errorMessages';
import { WeekStepButtons } from '../WeekStepButtons';
import { describeWeek } from '../weekText';
import { PlannerFields } from './PlannerFields';
import { SetupMap } from './SetupMap';
import { SetupNotice } from './SetupNotice';

interface Props {
  firstDate: LocalDate;
  records: PlannerRecords;
  start: StartFields;
  onChangeStart: (changes: Partial<StartFields>) => void;
  onChangeWeek: (firstDate: LocalDate) => void;
  onProposed: (proposal: WeekProposal) => void;
}

export function PlannerSetup({ firstDate, records, start, ...props }: Props): ReactNode {
  const i18n = useI18n();
  const { t, formatNumber } = i18n;
  const isOnline = useIsOnline();
  const today = useToday();
  const proposeWeek = useProposeWeek();
  const [settings] = usePlannerSettings();
  const days = listWorkingDays(firstDate, settings, new Date(useCurrentMinute()));
  const week = { ...records, days, dwellMinutes: settings.dwellMinutes };
  const visits = listWeekVisits(week);
  const firstStop = visits[0]?.stop;
  const startCoordinates = getStartCoordinates(start);
  const startPicker = useStartPointPicker({
    origin: startCoordinates ?? firstStop?.coordinates ?? null,
    returnToStart: start.returnToStart,
    saveChanges(changes, options) {
      props.onChangeStart(changes);
      options?.onSuccess();
    },
  });

  // The picker calls this in a later render, in which `returnToStart` may have changed.
  const proposeFromStart = useLatestCallback((startPoint: StartPoint) =>
    proposeWeek.mutate(
      { ...week, start: startPoint, returnToStart: start.returnToStart },
      { onSuccess: (proposal) => props.onProposed(proposal) },
    ),
  );

  function requestProposal(): void {
    if (startCoordinates) {
      proposeFromStart({ ...startCoordinates, label: start.startLabel });
    } else {
      startPicker.openPicker(proposeFromStart);
    }
  }

  function changeWeek(nextFirstDate: LocalDate): void {
    // Drops a pending request, whose proposal would be for `firstDate`.
    proposeWeek.reset();
    props.onChangeWeek(nextFirstDate);
  }

  return (
    <RouteMapLayout
      map={<SetupMap visits={visits} start={startCoordinates} startPicker={startPicker} />}
      needsExpandedMap={startPicker.step === 'map'}
    >
      <RoutePanelHeader
        title={t('visits.planner.title')}
        subtitle={describeWeek(firstDate, i18n)}
        actions={<WeekStepButtons firstDate={firstDate} minDate={today} onChange={changeWeek} />}
      />
      <ScrollView contentContainerStyle={styles.body}>
        <SetupNotice
          isWeekOver={days.length === 0 && hasValidHours(settings)}
          isNothingDue={records.dueContacts.totalCount === 0}
          onPlanNextWeek={() => changeWeek(addLocalDays(firstDate, DAYS_PER_WEEK))}
        />
        <Row align="stretch">
          <MetricCard
            label={t('visits.planner.dueContacts')}
            values={[formatNumber(records.dueContacts.totalCount)]}
            isHero
            isCompact
          />
          <MetricCard
            label={t('visits.planner.scheduledVisits')}
            values={[formatNumber(listScheduledVisits(records, days).length)]}
            isCompact
          />
        </Row>
        <PlannerFields
          firstDate={firstDate}
          start={start}
          onPressStart={() => startPicker.openPicker()}
        />
      </ScrollView>
      <RoutePanelFooter>
        <Column gap={8} fill>
          {!isOnline && (
            <Banner
              icon="cloud-offline-outline"
              tone="warning"
              message={t('visits.planner.offline')}
            />
          )}
          {isOnline && proposeWeek.error && (
            <Banner
              icon="alert-circle"
              tone="error"
              message={translateError(t, proposeWeek.error)}
            />
          )}
          <Button
            label={t(proposeWeek.error ? 'common.retry' : 'visits.planner.propose')}
            icon={proposeWeek.error ? 'refresh' : 'sparkles'}
            isLoading={proposeWeek.isPending}
            disabled={!isOnline || days.length === 0 || visits.length === 0}
            onPress={requestProposal}
          />
        </Column>
      </RoutePanelFooter>
      <StartPointSheets
        picker={startPicker}
        countryCode={firstStop?.contact.address?.countryCode}
      />
    </RouteMapLayout>
  );
}

const styles = StyleSheet.create({
  body: { gap: 16, paddingHorizontal: ROUTE_PANEL_PADDING, paddingBottom: 12 },
});
