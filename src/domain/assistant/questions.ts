import { union } from 'es-toolkit';
import type { ActivityType } from '@/domain/activities/activity';
import type { ContactName } from '@/domain/contacts/contact';
import { formatContactName } from '@/domain/contacts/names';
import type { LocalDate } from '@/domain/dates';
import { countActiveCriteria } from '@/domain/filters/recordFilter';
import type { Command } from './command';

export type QuestionField =
  | 'contactId'
  | 'dealId'
  | 'stageId'
  | 'tagName'
  | 'activityType'
  | 'status'
  | 'followUpDue'
  | 'date'
  | 'title'
  | 'name'
  | 'criterion';

export interface Question {
  field: QuestionField;
  /** The contacts or deals that an ambiguous name fits. */
  candidateIds: string[];
}

export type Answer =
  | { contactId: string; dealId?: string }
  | { stageId: string }
  | { tagName: string }
  | { activityType: ActivityType }
  | { status: 'won' | 'lost' }
  | { followUpDue: LocalDate }
  | { date: LocalDate }
  | { title: string }
  | Omit<ContactName, 'company'>
  | { tagIds: string[] }
  | { stageIds: string[] }
  | { hasOpenFollowUp: true };

/** Returns what to ask next, or null when `command` is ready to be confirmed. */
export function getQuestion(command: Command): Question | null {
  const target = command.intent === 'planRoute' ? command.unresolvedStops[0] : command;
  if (target && 'entity' in target && target.contactId === null) {
    return { field: `${target.entity}Id`, candidateIds: target.candidateIds };
  }
  const field = findMissingField(command);
  return field && { field, candidateIds: [] };
}

/** `answer` must belong to the question that `getQuestion` returns for `command`. */
export function applyAnswer(command: Command, answer: Answer): Command {
  if (command.intent === 'planRoute' && 'contactId' in answer) {
    const contactIds = union(command.contactIds, [answer.contactId]);
    return { ...command, contactIds, unresolvedStops: command.unresolvedStops.slice(1) };
  }
  return { ...command, ...answer };
}

function findMissingField(command: Command): QuestionField | null {
  switch (command.intent) {
    case 'logActivity':
      return command.activityType ? null : 'activityType';
    case 'addFollowUp':
      return command.followUpDue ? null : 'followUpDue';
    case 'moveDeal':
      return command.stageId ? null : 'stageId';
    case 'closeDeal':
      return command.status ? null : 'status';
    case 'addTag':
      return command.tagName ? null : 'tagName';
    case 'createContact':
      return formatContactName(command) ? null : 'name';
    case 'createDeal':
      return command.title ? null : 'title';
    case 'planRoute':
      return command.date ? null : 'date';
    case 'filterMap':
      return command.clearsFilter || countActiveCriteria(command) > 0 ? null : 'criterion';
  }
}
