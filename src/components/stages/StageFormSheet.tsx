import { type ReactNode, useState } from 'react';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { Form, FormTextField } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { pickChangedFields } from '@/domain/records';
import type { Stage } from '@/domain/stages/stage';
import {
  buildStageFormSchema,
  fromStageFormValues,
  type StageFormValues,
  toStageFormValues,
} from '@/domain/stages/stageForm';
import { pickLeastUsedColor } from '@/domain/tags/tagRules';
import { useCreateStage, useUpdateStage } from '@/hooks/useStages';

const NEW_STAGE = { name: '', defaultProbability: 50 };

interface Props {
  /** The stage to edit. Without it, the form creates one. */
  stage?: Stage;
  stages: Stage[];
  onClose: () => void;
}

export function StageFormSheet({ stage, stages, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const createStage = useCreateStage();
  const updateStage = useUpdateStage();
  const otherStages = stages.filter(({ id }) => id !== stage?.id);
  const [initialValues] = useState(() =>
    toStageFormValues(stage ?? { ...NEW_STAGE, color: pickLeastUsedColor(stages) }),
  );

  async function saveStage(values: StageFormValues): Promise<void> {
    const details = fromStageFormValues(values);
    await (stage
      ? updateStage.mutateAsync({ id: stage.id, changes: pickChangedFields(stage, details) })
      : createStage.mutateAsync(details));
    onClose();
    showToast(t('stages.saved'));
  }

  return (
    <Form
      initialValues={initialValues}
      validationSchema={buildStageFormSchema(t, otherStages)}
      onSubmit={saveStage}
    >
      {({ values, setFieldValue }) => (
        <FormSheet title={t(stage ? 'stages.edit' : 'stages.add')} onClose={onClose}>
          <FormTextField
            name="name"
            nextName="defaultProbability"
            label={t('stages.name')}
            autoComplete="off"
          />
          <FormTextField
            name="defaultProbability"
            label={t('stages.defaultProbability')}
            hint={t('stages.defaultProbabilityHint')}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
          />
          <ColorPicker value={values.color} onChange={(color) => setFieldValue('color', color)} />
        </FormSheet>
      )}
    </Form>
  );
}
