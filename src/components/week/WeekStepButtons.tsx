import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import { addLocalDays, type LocalDate } from '@/domain/dates';
import { DAYS_PER_WEEK } from '@/domain/week/week';

interface Props {
  firstDate: LocalDate;
  /** Weeks that end before this date cannot be selected. */
  minDate?: LocalDate;
  onChange: (firstDate: LocalDate) => void;
}

export function WeekStepButtons({ firstDate, minDate, onChange }: Props): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <IconButton
        icon="chevron-back"
        label={t('routes.week.previous')}
        disabled={minDate !== undefined && firstDate <= minDate}
        onPress={() => onChange(addLocalDays(firstDate, -DAYS_PER_WEEK))}
      />
      <IconButton
        icon="chevron-forward"
        label={t('routes.week.next')}
        onPress={() => onChange(addLocalDays(firstDate, DAYS_PER_WEEK))}
      />
    </>
  );
}
