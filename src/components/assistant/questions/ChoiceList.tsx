import { compact, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';
import type { Choice } from '@/domain/assistant/conversation';
import type { RecordIndex } from '@/domain/assistant/names/recordIndex';
import type { Question } from '@/domain/assistant/questions';

/** Further candidates are reached through the search. */
export const MAX_CHOICE_COUNT = 6;

export interface QuestionProps {
  question: Question;
  index: RecordIndex;
  selectedChoice: Choice | undefined;
  disabled: boolean;
  onSelect: (choice: Choice) => void;
}

interface Props extends QuestionProps {
  choices: Choice[];
  /** Another way to answer, such as a search or a text field. */
  children?: ReactNode;
}

export function ChoiceList({
  choices,
  selectedChoice,
  disabled,
  onSelect,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column role="radiogroup" gap={8}>
      {uniqBy(compact([...choices, selectedChoice]), ({ id }) => id).map((choice) => {
        const isSelected = choice.id === selectedChoice?.id;
        return (
          <Touchable
            key={choice.id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(choice)}
            style={[styles.choice, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="checkmark" size={16} color="primary" />}
            <Column fill>
              <Text variant="secondaryStrong" color={isSelected ? 'primary' : 'text'}>
                {choice.label}
              </Text>
              {choice.description ? (
                <Text variant="secondary" color="textMuted">
                  {choice.description}
                </Text>
              ) : null}
            </Column>
          </Touchable>
        );
      })}
      {!disabled && children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  choice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 24,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
