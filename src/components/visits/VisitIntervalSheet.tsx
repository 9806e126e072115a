import { compact, union } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Form, FormTextField } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { useI18n } from '@/context/I18nContext';
import { COMMON_VISIT_INTERVALS } from '@/domain/visits/visitInterval';
import { buildVisitIntervalSchema } from '@/domain/visits/visitIntervalForm';
import { useSetVisitInterval } from '@/hooks/useVisits';

const NO_INTERVAL = 0;

interface Props {
  contactIds: string[];
  /** The current interval. Omit it for a selection, whose intervals can differ. */
  value?: number | null;
  onClose: () => void;
}

export function VisitIntervalSheet({ contactIds, value, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const intervalChange = useSetVisitInterval();
  const [isCustom, setIsCustom] = useState(false);
  const intervalOptions = union(COMMON_VISIT_INTERVALS, compact([value]))
    .sort((first, second) => first - second)
    .map((count) => ({ value: count, label: t('visits.interval.weeks', { count }) }));

  function saveInterval(weekCount: number, onSettled?: () => void): void {
    if (!intervalChange.isPending) {
      const visitIntervalWeeks = weekCount === NO_INTERVAL ? null : weekCount;
      intervalChange.mutate(
        { ids: contactIds, visitIntervalWeeks },
        { onSuccess: onClose, onSettled },
      );
    }
  }

  if (isCustom) {
    return (
      <Form
        initialValues={{ weekCount: '' }}
        validationSchema={buildVisitIntervalSchema(t)}
        onSubmit={({ weekCount }, form) =>
          saveInterval(Number(weekCount), () => form.setSubmitting(false))
        }
      >
        <FormSheet title={t('visits.interval.title')} onClose={() => setIsCustom(false)}>
          <FormTextField
            name="weekCount"
            label={t('visits.interval.weekCount')}
            keyboardType="number-pad"
            autoComplete="off"
            autoFocus
          />
        </FormSheet>
      </Form>
    );
  }
  return (
    <Sheet
      title={t('visits.interval.title')}
      footer={
        <Button
          label={t('visits.interval.custom')}
          variant="outlined"
          fill
          onPress={() => setIsCustom(true)}
        />
      }
      onClose={onClose}
    >
      <OptionList
        role="radio"
        options={[{ value: NO_INTERVAL, label: t('visits.interval.none') }, ...intervalOptions]}
        selectedValues={value === undefined ? [] : [value ?? NO_INTERVAL]}
        onPress={(weekCount) => saveInterval(weekCount)}
      />
    </Sheet>
  );
}
