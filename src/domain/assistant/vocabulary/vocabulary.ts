import type { Chrono } from 'chrono-node';
import type { ActivityType } from '@/domain/activities/activity';
import type { DefaultStageKey } from '@/domain/stages/defaultStages';
import type { Intent } from '../command';

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

export const CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF', 'BRL', 'JPY', 'CNY', 'KRW'] as const;

type Verb = 'create' | 'new' | 'log' | 'move' | 'set' | 'plan' | 'show' | 'filter' | 'reset';
type Noun = 'contact' | 'deal' | 'stage' | 'tag' | 'route' | 'stops' | 'map' | 'followUp';
type DealChange = 'won' | 'lost' | 'close' | 'nextStage' | 'previousStage';
type Quantity = 'minimum' | 'maximum' | 'thousand' | 'million';
type RelativeDay = 'today' | 'tomorrow' | 'yesterday' | 'inTwoDays' | 'twoDaysAgo';
type Period = 'thisWeek' | 'nextWeek' | 'lastWeek' | 'monthEnd' | 'next' | 'last';
type DayPart = 'morning' | 'afternoon';
type CountedDate = 'inDays' | 'daysAgo' | 'inWeeks' | 'weeksAgo' | 'inMonths' | 'dayOfMonth';

type Mood =
  | 'negation'
  | 'unsupported'
  | 'question'
  /** Marks a question, unless the sentence is a polite request. */
  | 'questionMark'
  | 'polite'
  | 'past'
  /** Asks the app itself to call or write to someone. */
  | 'outreach';

type Marker =
  /** Precedes a note. */
  | 'about'
  /** Follows a note. */
  | 'aboutSuffix'
  /** Precedes a name or a title. */
  | 'named'
  /** Precedes a company. */
  | 'employer'
  /** Precedes a company, but is also a part of family names, like "van". */
  | 'affiliation'
  /** Follows a company. */
  | 'employerSuffix'
  /** Ends a company's name, like "GmbH". */
  | 'companyType'
  /** Ends a company's name and distinguishes it, like "Industries". */
  | 'industry'
  | 'honorific'
  /** The "as" of "mark as". */
  | 'role'
  | 'addressLabel'
  | 'channelLabel';

type OtherWord =
  /** Speaking to someone by unstated means. */
  | 'conversation'
  | 'mine'
  /** An article, a preposition or a particle. */
  | 'connector'
  /** Any other common word, which is listed so that it is not taken for a name. */
  | 'filler';

type RequiredConcept =
  | Verb
  | Noun
  | ActivityType
  | DefaultStageKey
  | DealChange
  | Quantity
  | RelativeDay
  | Period
  | DayPart
  | CountedDate
  | (typeof WEEKDAYS)[number]
  | Mood
  | OtherWord;
type OptionalConcept = Marker | (typeof CURRENCIES)[number];

export type Concept = RequiredConcept | OptionalConcept;

export interface Vocabulary {
  /**
   * Comma-separated terms. Case and accents are ignored, and a space also matches a hyphen or
   * nothing. `*` is any Latin letters, `#` a number, `^` the start of a clause and `$` the end of
   * a CJK word. A longer term hides the terms inside it: "don't forget" is not a negation.
   */
  terms: Record<RequiredConcept, string> & Partial<Record<OptionalConcept, string>>;
  /** Space-separated `word=value` pairs. */
  numberWords: string;
  /** Reads calendar dates and clock times. */
  dateParser: Chrono;
  /** The month names that `dateParser` reads only with their accents. */
  accentedMonths?: string[];
  /** Matches the family name in a full name that is written without a space. */
  familyNamePattern?: RegExp;
  /** A global pattern of the given names that contain a particle, like the の of のぞみ. */
  givenNamePattern?: RegExp;
  /** `{contact}`, `{deal}`, `{stage}` and `{tag}` stand for the workspace's own names. */
  examples: Record<Intent, string>;
}
