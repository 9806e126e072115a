import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { MAX_STAGE_COUNT, MIN_STAGE_COUNT, type Stage } from '@/domain/stages/stage';
import { useReorderStages } from '@/hooks/useStages';
import { playImpactHaptic, playSelectionHaptic } from '@/services/device/haptics';
import { EditableStageRow } from './StageRow';

interface Props {
  stages: Stage[];
  countDeals: (stage: Stage) => number;
  onEdit: (stage: Stage) => void;
  onDelete: (stage: Stage) => void;
}

export function SortableStageList({ stages, countDeals, onEdit, onDelete }: Props): ReactNode {
  const { t } = useI18n();
  const reorderStages = useReorderStages();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function moveStage(fromIndex: number, toIndex: number): void {
    const ids = stages.map((stage) => stage.id);
    const movedIds = ids.splice(fromIndex, 1);
    ids.splice(toIndex, 0, ...movedIds);
    reorderStages.mutate(ids);
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={{ gap: 16, paddingBottom: 24 }}>
      <Text color="textMuted">
        {t('stages.description', { min: MIN_STAGE_COUNT, max: MAX_STAGE_COUNT })}
      </Text>
      <Sortable.Grid
        data={stages}
        rowGap={8}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        // By default, a drag that moves 5 points before the next frame is cancelled.
        dragActivationFailOffset={Infinity}
        activeItemScale={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragStart={playImpactHaptic}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ fromIndex, toIndex }) => moveStage(fromIndex, toIndex)}
        renderItem={({ item: stage, index }) => (
          <EditableStageRow
            stage={stage}
            dealCount={countDeals(stage)}
            onEdit={() => onEdit(stage)}
            onDelete={() => onDelete(stage)}
            onMoveUp={index > 0 ? (): void => moveStage(index, index - 1) : undefined}
            onMoveDown={
              index < stages.length - 1 ? (): void => moveStage(index, index + 1) : undefined
            }
          />
        )}
      />
    </Animated.ScrollView>
  );
}
