import { omit } from 'es-toolkit';
import type { ParseResult } from '@/domain/assistant/command';
import {
  createRecordIndex,
  indexContact,
  indexDeal,
  type IndexedContact,
  type IndexedDeal,
  type IndexedStage,
  type IndexedTag,
  type RecordIndex,
} from '@/domain/assistant/names/recordIndex';
import { getQuestion } from '@/domain/assistant/questions';
import { formatContactName } from '@/domain/contacts/names';
import { toLocalDate } from '@/domain/dates';

type FileRecord<Fields> = Partial<Fields> & { id: string; deleted?: boolean };

export interface RecordsFile {
  contacts?: FileRecord<IndexedContact>[];
  deals?: FileRecord<IndexedDeal & { currency: string }>[];
  stages?: FileRecord<IndexedStage>[];
  tags?: FileRecord<IndexedTag>[];
}

export function indexRecordsFile({ contacts, deals, stages, tags }: RecordsFile): RecordIndex {
  const index = createRecordIndex(
    listActive(stages).map(({ id, name, order }, stageIndex) => ({
      id,
      name: name ?? '',
      order: order ?? stageIndex,
    })),
    listActive(tags).map(({ id, name }) => ({ id, name: name ?? '' })),
  );
  for (const { id, firstName, lastName, company = null } of listActive(contacts)) {
    indexContact(index, { id, firstName: firstName ?? '', lastName: lastName ?? '', company });
  }
  for (const { id, contactId = '', title, stageId = '', status } of listActive(deals)) {
    indexDeal(index, { id, contactId, title: title ?? '', stageId, status: status ?? 'open' });
  }
  return index;
}

/** Flattens `result` for printing, with the candidates by name and the next missing field. */
export function serializeResult(result: ParseResult, index: RecordIndex): Record<string, unknown> {
  const question = result.intent === 'unknown' ? null : getQuestion(result);
  const candidates = question?.candidateIds.map((id) => {
    const contact = index.contacts.get(id);
    return question.field === 'dealId'
      ? { id, type: 'deal', name: index.deals.get(id)?.title }
      : { id, type: 'contact', name: contact && formatContactName(contact) };
  });
  const fields: Record<string, unknown> = { ...result };
  return {
    ...omit(fields, ['entity', 'candidateIds', 'unresolvedStops']),
    ...(result.intent === 'logActivity' && { date: toLocalDate(new Date(result.at)) }),
    ...(question && { missing: question.field }),
    ...(candidates?.length && { candidates }),
  };
}

function listActive<Item extends { deleted?: boolean }>(records: Item[] = []): Item[] {
  return records.filter((record) => !record.deleted);
}
