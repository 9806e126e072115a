import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { listDueDateShortcuts } from '@/domain/activities/followUps';
import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';

interface Props {
  value: LocalDate | null;
  onChange: (dueDate: LocalDate | null) => void;
}

export function FollowUpDateField({ value, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const today = useToday();

  return (
    <Column gap={4}>
      <DateField
        label={t('activities.form.followUpDue')}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      <Row wrap>
        {listDueDateShortcuts(today).map(({ name, date }) => (
          <Chip
            key={name}
            label={t(`activities.followUp.shortcuts.${name}`)}
            isSelected={date === value}
            onPress={() => onChange(date === value ? null : date)}
          />
        ))}
      </Row>
    </Column>
  );
}
