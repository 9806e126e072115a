import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconBadge } from '@/components/ui/IconBadge';
import type { Option } from '@/components/ui/OptionSheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';

interface Props {
  question: string;
  isAnswered: boolean;
  children: ReactNode;
}

export function QuestionCard({ question, isAnswered, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={!isAnswered && { borderColor: colors.warning }}>
      <Column role="group" aria-label={question} gap={8}>
        <Row gap={12}>
          <IconBadge
            icon={isAnswered ? 'checkmark' : 'help'}
            tone={isAnswered ? 'success' : 'warning'}
            size={32}
          />
          <Text variant="bodyStrong" fill>
            {question}
          </Text>
        </Row>
        {children}
      </Column>
    </Card>
  );
}

interface ChoiceQuestionProps<Value> {
  question: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceQuestion<Value extends string>({
  question,
  options,
  value,
  onChange,
}: ChoiceQuestionProps<Value>): ReactNode {
  return (
    <QuestionCard question={question} isAnswered={value !== null}>
      <Row wrap style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </QuestionCard>
  );
}
