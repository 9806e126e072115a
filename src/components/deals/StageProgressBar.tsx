import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toStageOption } from '@/components/stages/StageField';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { resolveStage, type Stage } from '@/domain/stages/stage';
import { useStages } from '@/hooks/useStages';

interface Props {
  stageId: string;
  onChange: (stage: Stage) => void;
}

/** A segment per stage. The stage's name opens a list, because 12 segments are too narrow to tap. */
export function StageProgressBar({ stageId, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const stages = useStages().data ?? [];
  const [isListOpen, setIsListOpen] = useState(false);
  const currentIndex = stages.findIndex((stage) => stage.id === stageId);
  const currentStage = stages[currentIndex];
  return (
    <Column>
      <Touchable onPress={() => setIsListOpen(true)} style={styles.header}>
        <Row gap={4} fill>
          <Text variant="bodyStrong" shrink>
            {currentStage?.name ?? t('common.select')}
          </Text>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </Row>
        <Text variant="secondary" color="textMuted">
          {t('deals.stagePosition', { position: currentIndex + 1, total: stages.length })}
        </Text>
      </Touchable>
      <Row role="radiogroup" aria-label={t('deals.fields.stage')} gap={3}>
        {stages.map((stage, index) => (
          <Touchable
            key={stage.id}
            role="radio"
            aria-label={stage.name}
            aria-checked={index === currentIndex}
            onPress={() => onChange(stage)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.segment,
                { backgroundColor: index <= currentIndex ? currentStage?.color : colors.border },
              ]}
            >
              {index < currentIndex ? (
                <Icon name="checkmark" size={16} color="onBrand" />
              ) : (
                <Text variant="caption" color={index === currentIndex ? 'onBrand' : 'textMuted'}>
                  {index + 1}
                </Text>
              )}
            </View>
          </Touchable>
        ))}
      </Row>
      {isListOpen && (
        <OptionSheet
          title={t('deals.fields.stage')}
          options={stages.map(toStageOption)}
          value={stageId}
          onSelect={(selectedId) => onChange(resolveStage(stages, selectedId))}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS.badge,
  },
  touchTarget: { minHeight: TOUCH_TARGET, flex: 1, borderRadius: RADIUS.badge },
  segment: {
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
});
