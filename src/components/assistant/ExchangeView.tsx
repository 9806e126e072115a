import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/components/ui/createStyles';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { type Exchange, getExchangeState } from '@/domain/assistant/conversation';
import type { RecordIndex } from '@/domain/assistant/names/recordIndex';
import { ActionCard } from './card/ActionCard';
import { QuestionBubble } from './questions/QuestionBubble';
import { UnknownReply } from './UnknownReply';
import type { ExampleProps } from './Welcome';

interface Props extends ExampleProps {
  exchange: Exchange;
  index: RecordIndex;
  onChange: (changes: Partial<Exchange>) => void;
}

export function ExchangeView({ exchange, index, onChange, ...exampleProps }: Props): ReactNode {
  const styles = useStyles();
  const { text, choices, outcome } = exchange;
  const { questions, proposal } = getExchangeState(exchange);
  return (
    <Column gap={14}>
      <View style={styles.userBubble}>
        <Text color="onBrand" selectable>
          {text}
        </Text>
      </View>
      {questions.map((question, questionIndex) => (
        <QuestionBubble
          key={questionIndex}
          question={question}
          index={index}
          selectedChoice={choices[questionIndex]}
          disabled={outcome !== null}
          onSelect={(choice) => onChange({ choices: [...choices.slice(0, questionIndex), choice] })}
        />
      ))}
      {proposal?.intent === 'unknown' ? (
        <UnknownReply {...exampleProps} />
      ) : (
        proposal && (
          <ActionCard
            command={proposal}
            outcome={outcome}
            onSettle={(result) => onChange({ choices, outcome: result })}
          />
        )
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  userBubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.panel,
    borderBottomRightRadius: 4,
    backgroundColor: colors.brand,
  },
}));
