import type { ActivitySummary, LinkedRecord } from '@/domain/activities/activity';
import type { Contact } from '@/domain/contacts/contact';
import type { Deal } from '@/domain/deals/deal';
import type { ParseResult } from './command';
import { type Answer, applyAnswer, getQuestion, type Question } from './questions';

/** One possible answer to a question. */
export interface Choice {
  id: string;
  label: string;
  description?: string;
  answer: Answer;
}

export type ResultLink = LinkedRecord | { entity: 'route'; id: string } | { entity: 'map' };

export interface VisitRoutePreview {
  visits: ActivitySummary[];
  extendsRoute: boolean;
}

/** The records that an action card shows. */
export interface CardRecords {
  contacts: Contact[];
  deal: Deal | null;
  visitRoute: VisitRoutePreview | null;
}

interface Outcome {
  /** Null when the user canceled. */
  link: ResultLink | null;
  /** The records before the change, so that the card keeps showing what was confirmed. */
  records: CardRecords;
}

/** A typed command and everything that followed from it. */
export interface Exchange {
  id: number;
  text: string;
  result: ParseResult;
  choices: Choice[];
  /** Null until the user confirms or cancels. */
  outcome: Outcome | null;
}

export interface ExchangeState {
  /** The answered questions, followed by at most one open question. */
  questions: Question[];
  /** Null while a question is open. */
  proposal: ParseResult | null;
}

export function getExchangeState({
  result,
  choices,
}: Pick<Exchange, 'result' | 'choices'>): ExchangeState {
  const question = result.intent === 'unknown' ? null : getQuestion(result);
  if (result.intent === 'unknown' || !question) {
    return { questions: [], proposal: result };
  }
  const [choice, ...laterChoices] = choices;
  if (!choice) {
    return { questions: [question], proposal: null };
  }
  const { questions, proposal } = getExchangeState({
    result: applyAnswer(result, choice.answer),
    choices: laterChoices,
  });
  return { questions: [question, ...questions], proposal };
}
