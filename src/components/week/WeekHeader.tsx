import type { ReactNode } from 'react';
import { RoutePanelHeader } from '@/components/routes/RoutePanelHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { useWeekStart } from '@/hooks/useWeek';
import { WeekStepButtons } from './WeekStepButtons';
import { describeWeek } from './weekText';

interface Props {
  firstDate: LocalDate;
  onChange: (firstDate: LocalDate) => void;
}

export function WeekHeader({ firstDate, onChange }: Props): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const currentWeekStart = useWeekStart(useToday());
  return (
    <RoutePanelHeader
      title={t('routes.week.title')}
      subtitle={describeWeek(firstDate, i18n)}
      actions={
        <>
          {firstDate !== currentWeekStart && (
            <IconButton
              icon="today-outline"
              label={t('routes.week.current')}
              color="primary"
              background="primaryContainer"
              onPress={() => onChange(currentWeekStart)}
            />
          )}
          <WeekStepButtons firstDate={firstDate} onChange={onChange} />
        </>
      }
    />
  );
}
