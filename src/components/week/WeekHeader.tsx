import type { ReactNode } from 'react';
import { RoutePanelHeader } from '@/components/routes/RoutePanelHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import { addLocalDays, type LocalDate } from '@/domain/dates';
import { DAYS_PER_WEEK } from '@/domain/week/week';
import { useToday } from '@/hooks/useToday';
import { useWeekStart } from '@/hooks/useWeek';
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
          <IconButton
            icon="chevron-back"
            label={t('routes.week.previous')}
            onPress={() => onChange(addLocalDays(firstDate, -DAYS_PER_WEEK))}
          />
          <IconButton
            icon="chevron-forward"
            label={t('routes.week.next')}
            onPress={() => onChange(addLocalDays(firstDate, DAYS_PER_WEEK))}
          />
        </>
      }
    />
  );
}
