import { compact } from 'es-toolkit';
import { useI18n } from '@/context/I18nContext';
import type { Command } from '@/domain/assistant/command';
import type { CardRecords } from '@/domain/assistant/conversation';
import { useContactsById, useVisitRoutePreview } from '@/hooks/useAssistantRecords';
import { useDeal } from '@/hooks/useDeals';

interface CardState {
  records: CardRecords;
  isLoading: boolean;
  /** Why the command cannot be confirmed. */
  warning: string | null;
}

/** Keeps the records current, because a sync can change or delete them before Confirm. */
export function useCardRecords(command: Command): CardState {
  const { t } = useI18n();
  const target = 'entity' in command ? command : null;
  const route = command.intent === 'planRoute' ? command : null;
  const contactIds = route?.contactIds ?? compact([target?.contactId]);
  const dealId = target?.dealId ?? null;
  const { data: contacts } = useContactsById(contactIds);
  const { data: deal } = useDeal(dealId);
  const { data: visitRoute } = useVisitRoutePreview(
    route && contactIds.length === 0 ? route.date : null,
  );

  function getWarning(): string | null {
    if ((contactIds.length > 0 && contacts?.length === 0) || (dealId !== null && deal === null)) {
      return t('assistant.card.recordDeleted');
    }
    return visitRoute?.visits.length === 0 ? t('assistant.card.noVisits') : null;
  }

  return {
    records: { contacts: contacts ?? [], deal: deal ?? null, visitRoute: visitRoute ?? null },
    isLoading: [contacts, deal, visitRoute].includes(undefined),
    warning: getWarning(),
  };
}
