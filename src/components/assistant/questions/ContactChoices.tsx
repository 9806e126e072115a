import { type ReactNode, useState } from 'react';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';
import type { Choice } from '@/domain/assistant/conversation';
import type { IndexedContact } from '@/domain/assistant/names/recordIndex';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import { joinNonEmpty } from '@/domain/text';
import { useContactsById } from '@/hooks/useAssistantRecords';
import { ChoiceList, MAX_CHOICE_COUNT, type QuestionProps } from './ChoiceList';

export function ContactChoices(props: QuestionProps): ReactNode {
  const { t } = useI18n();
  const [isSearching, setIsSearching] = useState(false);
  const { data: candidates = [] } = useContactsById(
    props.question.candidateIds.slice(0, MAX_CHOICE_COUNT),
  );
  return (
    <ChoiceList
      {...props}
      choices={candidates.map((contact) => toChoice(contact, contact.address?.city))}
    >
      <Button
        label={t('assistant.searchContacts')}
        icon="search-outline"
        variant="text"
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <ContactPickerSheet
          title={t('assistant.questions.contactId')}
          onSelect={(contact) => {
            setIsSearching(false);
            props.onSelect(toChoice(contact));
          }}
          onClose={() => setIsSearching(false)}
        />
      )}
    </ChoiceList>
  );
}

function toChoice(contact: IndexedContact, city?: string): Choice {
  return {
    id: contact.id,
    label: formatContactName(contact),
    description: joinNonEmpty([getSecondaryName(contact), city]),
    answer: { contactId: contact.id },
  };
}
