import { compact } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { Choice } from '@/domain/assistant/conversation';
import { type IndexedDeal, listOpenDeals } from '@/domain/assistant/names/recordIndex';
import { formatCustomerName } from '@/domain/contacts/names';
import { ChoiceList, MAX_CHOICE_COUNT, type QuestionProps } from './ChoiceList';

export function DealChoices(props: QuestionProps): ReactNode {
  const { question, index, selectedChoice, onSelect } = props;
  const { t } = useI18n();
  const [isSearching, setIsSearching] = useState(false);
  const openDeals = useMemo(() => listOpenDeals(index), [index]);
  const candidates = compact(
    question.candidateIds.slice(0, MAX_CHOICE_COUNT).map((id) => index.deals.get(id)),
  );

  function toChoice({ id, title, contactId }: IndexedDeal): Choice {
    const contact = index.contacts.get(contactId);
    return {
      id,
      label: title,
      description: contact && formatCustomerName(contact),
      answer: { contactId, dealId: id },
    };
  }

  function selectDeal(id: string): void {
    const deal = index.deals.get(id);
    if (deal) {
      onSelect(toChoice(deal));
    }
  }

  return (
    <ChoiceList {...props} choices={candidates.map(toChoice)}>
      {openDeals.length === 0 ? (
        <Text variant="secondary" color="textMuted">
          {t('assistant.noOpenDeals')}
        </Text>
      ) : (
        openDeals.some((deal) => !candidates.includes(deal)) && (
          <Button
            label={t('assistant.searchDeals')}
            icon="search-outline"
            variant="text"
            onPress={() => setIsSearching(true)}
          />
        )
      )}
      {isSearching && (
        <OptionSheet
          title={t('assistant.questions.dealId')}
          options={openDeals.map((deal) => ({ ...toChoice(deal), value: deal.id }))}
          value={selectedChoice?.id ?? null}
          onSelect={selectDeal}
          onClose={() => setIsSearching(false)}
        />
      )}
    </ChoiceList>
  );
}
