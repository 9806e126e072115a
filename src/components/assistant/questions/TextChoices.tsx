import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import type { Choice } from '@/domain/assistant/conversation';
import type { Answer } from '@/domain/assistant/questions';
import { MAX_TEXT_LENGTH } from '@/domain/records';
import { CommandInput } from '../CommandInput';
import { ChoiceList, type QuestionProps } from './ChoiceList';

interface Props extends QuestionProps {
  suggestions?: string[];
  maxLength?: number;
  buildAnswer: (text: string) => Answer;
}

export function TextChoices({
  suggestions = [],
  maxLength = MAX_TEXT_LENGTH,
  buildAnswer,
  ...props
}: Props): ReactNode {
  const { t } = useI18n();
  const [draft, setDraft] = useState('');
  const toChoice = (text: string): Choice => ({ id: text, label: text, answer: buildAnswer(text) });

  function submitAnswer(text: string): void {
    Keyboard.dismiss();
    setDraft('');
    props.onSelect(toChoice(text));
  }

  return (
    <ChoiceList {...props} choices={suggestions.map(toChoice)}>
      <CommandInput
        label={t('assistant.answer')}
        submitLabel={t('common.continue')}
        value={draft}
        maxLength={maxLength}
        onChange={setDraft}
        onSubmit={submitAnswer}
      />
    </ChoiceList>
  );
}
