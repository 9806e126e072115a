import { formatContactName, formatCustomerName } from '@/domain/contacts/names';
import type { Language } from '@/domain/languages';
import { type Intent, INTENTS } from './command';
import { listOpenDeals, type RecordIndex } from './names/recordIndex';
import { VOCABULARIES } from './vocabulary';

export interface Example {
  intent: Intent;
  text: string;
}

/** For a workspace that has no contact or no tag yet. */
const FALLBACK_CONTACT = { firstName: 'Dana', lastName: 'Reyes', company: 'Acme' };
const FALLBACK_TAG_NAME = 'VIP';

/** One command per intent, with the workspace's own names. */
export function listExamples(language: Language, index: RecordIndex): Example[] {
  const [deal] = listOpenDeals(index);
  const [firstContact = FALLBACK_CONTACT] = index.contacts.values();
  const contact = index.contacts.get(deal?.contactId ?? '') ?? firstContact;
  const names: Record<string, string | undefined> = {
    contact: formatContactName(contact),
    deal: formatCustomerName(contact),
    stage: index.stages.findLast(({ id }) => id !== deal?.stageId)?.name,
    tag: index.tags[0]?.name ?? FALLBACK_TAG_NAME,
  };
  return INTENTS.map((intent) => ({
    intent,
    text: VOCABULARIES[language].examples[intent].replace(
      /\{(\w+)\}/g,
      (_placeholder, key: string) => names[key] ?? '',
    ),
  }));
}
