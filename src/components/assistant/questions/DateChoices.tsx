import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DateTimeDialog } from '@/components/ui/DateTimeDialog';
import { useI18n } from '@/context/I18nContext';
import { listDueDateShortcuts } from '@/domain/activities/followUps';
import type { Choice } from '@/domain/assistant/conversation';
import { type LocalDate, parseLocalDate, toLocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { ChoiceList, type QuestionProps } from './ChoiceList';

export function DateChoices(props: QuestionProps): ReactNode {
  const { t, formatRelativeDate } = useI18n();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const pickLabel = t('activities.followUp.pickDate');

  function toChoice(date: LocalDate, label = formatRelativeDate(date)): Choice {
    return {
      id: date,
      label,
      answer: props.question.field === 'date' ? { date } : { followUpDue: date },
    };
  }

  const shortcuts = listDueDateShortcuts(today).map(({ name, date }) =>
    toChoice(date, t(`activities.followUp.shortcuts.${name}`)),
  );
  return (
    <ChoiceList {...props} choices={[toChoice(today), ...shortcuts]}>
      <Button
        label={pickLabel}
        icon="calendar-outline"
        variant="text"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimeDialog
          title={pickLabel}
          mode="date"
          initialValue={parseLocalDate(today)}
          onSelect={(date) => props.onSelect(toChoice(toLocalDate(date)))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ChoiceList>
  );
}
