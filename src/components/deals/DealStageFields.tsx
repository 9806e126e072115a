import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StageField } from '@/components/stages/StageField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/Form';
import { useI18n } from '@/context/I18nContext';
import type { DealFormValues } from '@/domain/deals/dealForm';
import { resolveStage, type Stage } from '@/domain/stages/stage';

/** The stage, and the probability that follows it until the user types one. */
export function DealStageFields({ stages }: { stages: Stage[] }): ReactNode {
  const { t, formatPercent } = useI18n();
  const { values, setValues } = useFormikContext<DealFormValues>();
  const selectedStage = resolveStage(stages, values.stageId);

  function applyStage(stage: Stage, probabilityEdited: boolean): void {
    const probability = probabilityEdited ? values.probability : String(stage.defaultProbability);
    void setValues({ ...values, stageId: stage.id, probability, probabilityEdited });
  }

  return (
    <>
      <StageField
        label={t('deals.fields.stage')}
        stages={stages}
        value={selectedStage.id}
        onChange={(stage) => applyStage(stage, values.probabilityEdited)}
      />
      <FormTextField
        name="probability"
        label={t('deals.fields.probability')}
        hint={values.probabilityEdited ? undefined : t('deals.form.followsStage')}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        trailing={
          values.probabilityEdited && (
            <Button
              label={t('deals.form.useStageDefault', {
                percent: formatPercent(selectedStage.defaultProbability),
              })}
              variant="text"
              isCompact
              style={{ maxWidth: '70%' }}
              onPress={() => applyStage(selectedStage, false)}
            />
          )
        }
        onChangeText={(probability) =>
          setValues({ ...values, probability, probabilityEdited: true })
        }
      />
    </>
  );
}
