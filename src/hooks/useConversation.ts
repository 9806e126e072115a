import { useRef, useState } from 'react';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace, useWorkspaceStore } from '@/context/WorkspaceContext';
import type { Exchange } from '@/domain/assistant/conversation';
import type { RecordIndex } from '@/domain/assistant/names/recordIndex';
import { parseCommand } from '@/domain/assistant/parseCommand';
import { loadRecordIndex } from '@/services/database/repositories/assistantRecords';
import { useRecordIndex } from './useAssistantRecords';

export interface Conversation {
  exchanges: Exchange[];
  /** Undefined until the first index is built. */
  index: RecordIndex | undefined;
  /** Resolves to false when the records could not be read. */
  submitText: (text: string) => Promise<boolean>;
  updateExchange: (id: number, changes: Partial<Exchange>) => void;
  clearExchanges: () => void;
}

export function useConversation(): Conversation {
  const { t, language } = useI18n();
  const { currency } = useWorkspace();
  const store = useWorkspaceStore();
  const { data, isStale } = useRecordIndex();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const [lastUsedIndex, setLastUsedIndex] = useState<RecordIndex>();
  const nextId = useRef(0);

  async function getCurrentIndex(): Promise<RecordIndex | null> {
    // Every write cancels the query's fetch, so awaiting that fetch could yield the old index.
    return data && !isStale ? data : loadRecordIndex(store).catch(() => null);
  }

  return {
    exchanges,
    index: data ?? lastUsedIndex,
    async submitText(text) {
      const index = await getCurrentIndex();
      if (!index) {
        showErrorToast(t('assistant.loadFailed'));
        return false;
      }
      const referenceTime = new Date(store.getDeviceTime());
      const result = parseCommand(text, {
        index,
        language,
        referenceTime,
        currency,
        userId: store.userId,
      });
      const exchange = { id: nextId.current++, text, result, choices: [], outcome: null };
      setLastUsedIndex(index);
      setExchanges((previous) => [...previous, exchange]);
      return true;
    },
    updateExchange: (id, changes) =>
      setExchanges((previous) =>
        previous.map((exchange) => (exchange.id === id ? { ...exchange, ...changes } : exchange)),
      ),
    clearExchanges: () => setExchanges([]),
  };
}
