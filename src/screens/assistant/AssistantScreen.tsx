import { type ReactNode, useMemo, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { CommandInput } from '@/components/assistant/CommandInput';
import { ExchangeView } from '@/components/assistant/ExchangeView';
import { Welcome } from '@/components/assistant/Welcome';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { READABLE_WIDTH } from '@/constants/layout';
import { useI18n } from '@/context/I18nContext';
import type { Exchange } from '@/domain/assistant/conversation';
import { listExamples } from '@/domain/assistant/examples';
import { MAX_COMMAND_LENGTH } from '@/domain/assistant/parseCommand';
import { useConversation } from '@/hooks/useConversation';
import { useLayout } from '@/hooks/useLayout';

export function AssistantScreen(): ReactNode {
  const { t, language } = useI18n();
  const { gutter, isPhone, hasLargeText } = useLayout();
  const { exchanges, index, submitText, updateExchange, clearExchanges } = useConversation();
  const [draft, setDraft] = useState('');
  const [isSending, setIsSending] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlatList<Exchange>>(null);
  const examples = useMemo(() => (index ? listExamples(language, index) : []), [language, index]);
  const hasExchanges = exchanges.length > 0;

  function editExample(text: string): void {
    setDraft(text);
    inputRef.current?.focus();
  }

  async function sendCommand(text: string): Promise<void> {
    Keyboard.dismiss();
    setIsSending(true);
    if (await submitText(text)) {
      setDraft('');
    }
    setIsSending(false);
  }

  const chips = examples.map(({ intent, text }) => (
    <Chip
      key={intent}
      label={t(`assistant.suggestions.${intent}`)}
      onPress={() => editExample(text)}
    />
  ));
  return (
    <Screen
      kind="more"
      title={t('navigation.Assistant')}
      subtitle={t('assistant.subtitle')}
      headerActions={
        hasExchanges && (
          <IconButton
            icon="refresh"
            label={t('assistant.clear')}
            background="surface"
            onPress={clearExchanges}
          />
        )
      }
    >
      {hasExchanges && index ? (
        <FlatList
          ref={listRef}
          data={exchanges}
          keyExtractor={({ id }) => String(id)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.exchanges, { paddingHorizontal: gutter }]}
          onContentSizeChange={(_width, height) =>
            listRef.current?.scrollToOffset({ offset: height })
          }
          renderItem={({ item }) => (
            <ExchangeView
              exchange={item}
              index={index}
              examples={examples}
              onSelectExample={editExample}
              onChange={(changes) => updateExchange(item.id, changes)}
            />
          )}
        />
      ) : (
        <Welcome examples={examples} onSelectExample={editExample} />
      )}
      <View style={[styles.column, styles.footer]}>
        {hasExchanges &&
          (isPhone || hasLargeText ? (
            <ChipRow inset={gutter}>{chips}</ChipRow>
          ) : (
            <Row wrap style={{ paddingHorizontal: gutter, rowGap: 0 }}>
              {chips}
            </Row>
          ))}
        <View style={{ paddingHorizontal: gutter }}>
          <CommandInput
            ref={inputRef}
            label={t('assistant.input')}
            submitLabel={t('assistant.send')}
            value={draft}
            isBusy={isSending}
            maxLength={MAX_COMMAND_LENGTH}
            onChange={setDraft}
            onSubmit={sendCommand}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  exchanges: { gap: 20, paddingTop: 4, paddingBottom: 16 },
  footer: { gap: 8, paddingTop: 8, paddingBottom: 12 },
});
