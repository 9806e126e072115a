import type { ReactNode } from 'react';
import type { Option } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { resolveStage, type Stage } from '@/domain/stages/stage';

interface Props {
  label: string;
  stages: Stage[];
  value: string;
  onChange: (stage: Stage) => void;
}

export function toStageOption(stage: Stage): Option<string> {
  return { value: stage.id, label: stage.name, color: stage.color };
}

export function StageField({ label, stages, value, onChange }: Props): ReactNode {
  return (
    <SelectField
      label={label}
      options={stages.map(toStageOption)}
      value={value}
      onChange={(stageId) => onChange(resolveStage(stages, stageId))}
    />
  );
}
