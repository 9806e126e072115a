import type { ReactNode } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { INTENT_ICONS } from './intentIcons';
import { ReplyBubble } from './ReplyBubble';
import type { ExampleProps } from './Welcome';

export function UnknownReply({ examples, onSelectExample }: ExampleProps): ReactNode {
  const { t } = useI18n();
  return (
    <ReplyBubble message={t('assistant.unknown.title')}>
      <Column gap={6}>
        <Text variant="secondary" color="textMuted">
          {t('assistant.unknown.message')}
        </Text>
        {examples.map(({ intent, text }) => (
          <DetailRow
            key={intent}
            icon={INTENT_ICONS[intent]}
            label={t(`assistant.suggestions.${intent}`)}
            note={text}
            onPress={() => onSelectExample(text)}
          />
        ))}
      </Column>
    </ReplyBubble>
  );
}
