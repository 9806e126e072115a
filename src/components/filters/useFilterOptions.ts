import type { Option } from '@/components/ui/OptionList';
import { useOwnerOptions } from '@/components/workspaces/OwnerField';
import type { IdCriterion } from '@/domain/filters/recordFilter';
import type { Stage } from '@/domain/stages/stage';
import type { Tag } from '@/domain/tags/tag';
import { useStages } from '@/hooks/useStages';
import { useTags } from '@/hooks/useTags';

/** The choices of each list criterion. A solo workspace has no owners to choose from. */
export function useFilterOptions(): Record<IdCriterion, Option<string>[]> {
  const { data: tags = [] } = useTags();
  const { data: stages = [] } = useStages();
  return {
    tagIds: tags.map(toColoredOption),
    stageIds: stages.map(toColoredOption),
    ownerIds: useOwnerOptions(),
  };
}

function toColoredOption({ id, name, color }: Tag | Stage): Option<string> {
  return { value: id, label: name, color };
}
