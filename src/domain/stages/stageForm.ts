import { type AnyObjectSchema, object } from 'yup';
import { buildProbabilitySchema, parseProbability } from '@/domain/deals/probability';
import { normalizeText } from '@/domain/text';
import { buildTextSchema } from '@/domain/validation';
import type { Translate } from '@/i18n/messages';
import type { StageDetails } from './stage';

const MAX_STAGE_NAME_LENGTH = 60;

export type StageFormValues = Record<keyof StageDetails, string>;

export function buildStageFormSchema(t: Translate, otherStages: StageDetails[]): AnyObjectSchema {
  const usedNames = otherStages.map((stage) => normalizeText(stage.name));
  return object({
    name: buildTextSchema(t, MAX_STAGE_NAME_LENGTH)
      .required(t('common.validation.required'))
      .test('unique', t('stages.nameTaken'), (name) => !usedNames.includes(normalizeText(name))),
    defaultProbability: buildProbabilitySchema(t),
  });
}

export function toStageFormValues(stage: StageDetails): StageFormValues {
  const { name, color, defaultProbability } = stage;
  return { name, color, defaultProbability: String(defaultProbability) };
}

/** `values` must have passed `buildStageFormSchema`. */
export function fromStageFormValues(values: StageFormValues): StageDetails {
  return {
    name: values.name.trim(),
    color: values.color,
    defaultProbability: parseProbability(values.defaultProbability) ?? 0,
  };
}
