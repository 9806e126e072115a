import type { ReactNode } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { useI18n } from '@/context/I18nContext';

const DWELL_MINUTE_OPTIONS = [5, 10, 15, 20, 30, 45, 60, 75, 90, 120, 180, 240];

interface Props {
  value: number;
  fill?: boolean;
  onChange: (dwellMinutes: number) => void;
}

export function DwellField(props: Props): ReactNode {
  const { t, formatDuration } = useI18n();
  return (
    <SelectField
      {...props}
      label={t('routes.stop.dwell')}
      options={DWELL_MINUTE_OPTIONS.map((value) => ({ value, label: formatDuration(value * 60) }))}
    />
  );
}
