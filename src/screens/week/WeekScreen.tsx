import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { WeekPlanner } from '@/components/week/planner/WeekPlanner';
import { WeekOverview } from '@/components/week/WeekOverview';
import type { LocalDate } from '@/domain/dates';
import { useWeekStart } from '@/hooks/useWeek';
import type { AppParamList } from '@/navigation/types';

export function WeekScreen({
  route,
  navigation,
}: NativeStackScreenProps<AppParamList, 'Week'>): ReactNode {
  const [isOverviewCovered, setIsOverviewCovered] = useState(false);
  const weekProps = {
    firstDate: useWeekStart(route.params.date),
    onChangeWeek: (date: LocalDate) => navigation.setParams({ date }),
  };

  function showOverview(): void {
    setIsOverviewCovered(false);
    navigation.setParams({ opensPlanner: false });
  }

  return route.params.opensPlanner || isOverviewCovered ? (
    <WeekPlanner {...weekProps} coversOverview={isOverviewCovered} onShowOverview={showOverview} />
  ) : (
    <WeekOverview
      {...weekProps}
      coversEditor={navigation.getState().routes.at(-2)?.name === 'RouteEditor'}
      onPlanWeek={() => setIsOverviewCovered(true)}
    />
  );
}
