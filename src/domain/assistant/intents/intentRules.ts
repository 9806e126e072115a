import type { Intent } from '../command';
import type { Concept } from '../vocabulary/vocabulary';

/** What a command contains, regardless of word order. */
export interface Evidence {
  /** True when the text has any of the concepts. */
  has: (...names: Concept[]) => boolean;
  createdObject: Concept | null;
  /** Anything that resembles a contact or a deal. */
  hasRecord: boolean;
  hasRecordName: boolean;
  hasKnownContact: boolean;
  hasSeveralContacts: boolean;
  hasUnknownName: boolean;
  /** A phone number or an e-mail address. */
  hasChannel: boolean;
  /** A stage's name or a synonym of it. */
  hasStage: boolean;
  hasStageName: boolean;
  hasTag: boolean;
  /** "Won" or "lost", other than in a stage's name. */
  hasOutcome: boolean;
  hasActivity: boolean;
  hasAmount: boolean;
  hasDate: boolean;
  hasFutureDate: boolean;
}

interface IntentRule {
  intent: Intent;
  /** A command that needs this rule. */
  example: string;
  matches: (evidence: Evidence) => boolean;
}

/** Ordered from the strongest evidence to the weakest. The first match wins. */
export const INTENT_RULES: IntentRule[] = [
  {
    intent: 'filterMap',
    example: 'show VIP contacts',
    matches: ({ has, hasRecordName, hasStage, hasTag, hasAmount }) =>
      has('map', 'filter', 'show') &&
      !hasRecordName &&
      !has('create', 'route') &&
      (hasStage ||
        hasTag ||
        hasAmount ||
        has('filter', 'followUp', 'mine', 'tag') ||
        (has('reset') && has('map', 'show'))),
  },
  {
    intent: 'createContact',
    example: 'new contact Priya Nair',
    matches: ({ has, createdObject, hasKnownContact, hasTag, hasActivity, hasChannel }) =>
      createdObject === 'contact' &&
      (hasChannel ||
        !(hasKnownContact && (hasTag || hasActivity || has('tag', 'followUp', 'deal', 'route')))),
  },
  {
    intent: 'createDeal',
    example: 'add a deal for Acme',
    matches: ({ has, createdObject, hasTag, hasAmount, hasOutcome, hasActivity }) =>
      createdObject === 'deal' &&
      !hasOutcome &&
      (hasAmount ||
        (has('new') && !has('move')) ||
        !(hasTag || hasActivity || has('tag', 'move', 'followUp'))),
  },
  {
    intent: 'planRoute',
    example: 'route for tomorrow',
    matches: ({ has }) =>
      has('route') && !has('followUp') && (has('plan', 'create') || !has('past')),
  },
  {
    intent: 'addTag',
    example: 'tag Dana as Gold',
    matches: ({ has, hasTag, hasOutcome, hasStageName, hasRecord }) =>
      has('tag') &&
      (hasTag || hasRecord || has('create', 'set', 'role')) &&
      (hasTag || !(hasOutcome || hasStageName || has('followUp'))),
  },
  {
    intent: 'moveDeal',
    example: 'move Acme to Closing after the meeting',
    matches: ({ has, hasStageName, hasOutcome, hasFutureDate, hasActivity }) =>
      hasStageName &&
      !hasOutcome &&
      !hasFutureDate &&
      (has('move', 'stage') || (has('set') && !hasActivity && !has('won', 'lost', 'followUp'))),
  },
  {
    intent: 'logActivity',
    example: 'called Dana, follow up on Friday',
    matches: ({ has, hasActivity, hasOutcome, hasRecord, createdObject }) =>
      hasActivity &&
      hasRecord &&
      !hasOutcome &&
      createdObject !== 'followUp' &&
      (has('past') || (has('log') && !has('followUp'))),
  },
  { intent: 'addFollowUp', example: 'remind me about Dana', matches: ({ has }) => has('followUp') },
  {
    intent: 'closeDeal',
    example: 'we won Acme',
    matches: ({ has, hasRecord, hasStageName, hasUnknownName }) =>
      (has('won', 'lost') || (has('close') && !hasStageName)) &&
      (hasRecord || hasUnknownName || has('deal')),
  },
  {
    intent: 'planRoute',
    example: "organize tomorrow's visits",
    matches: ({ has, hasDate, hasRecord, hasUnknownName }) =>
      (has('plan') && has('stops') && !(hasRecord && has('visit'))) ||
      (hasDate && !hasRecord && !hasUnknownName && has('plan') && !has('call', 'email', 'meeting')),
  },
  {
    intent: 'planRoute',
    example: 'visit Acme and Initech on Friday',
    matches: ({ has, hasSeveralContacts, hasDate }) =>
      hasSeveralContacts && (has('visit', 'stops') || (hasDate && has('show'))),
  },
  {
    intent: 'addFollowUp',
    example: 'call Dana on Friday',
    matches: ({ has, hasFutureDate, hasRecord }) =>
      hasFutureDate &&
      hasRecord &&
      has('call', 'email', 'conversation', 'outreach') &&
      !has('move', 'meeting', 'visit'),
  },
  {
    intent: 'logActivity',
    example: 'meeting with Dana today',
    matches: ({
      has,
      hasActivity,
      hasRecord,
      hasDate,
      hasFutureDate,
      hasUnknownName,
      hasChannel,
    }) =>
      hasActivity &&
      !hasChannel &&
      !has('show') &&
      !(has('move') && hasFutureDate) &&
      (has('log', 'create', 'plan', 'note') ||
        ((hasRecord || hasUnknownName || has('past')) && (hasDate || !has('outreach')))),
  },
  {
    intent: 'createDeal',
    example: '5k deal with Acme',
    matches: ({ has, hasAmount, hasStage }) =>
      has('deal') &&
      hasAmount &&
      (has('create', 'new') || !(hasStage || has('move', 'set', 'minimum', 'maximum'))),
  },
  {
    intent: 'addTag',
    example: 'Dana is a VIP',
    matches: ({ has, hasTag, hasRecord, hasStage, hasStageName, hasChannel }) =>
      (hasTag ? !hasStageName : has('set') && has('role') && !hasStage && !hasChannel) &&
      (hasRecord || has('set')) &&
      !has('show', 'map', 'filter'),
  },
  {
    intent: 'createContact',
    example: 'add Priya Nair from Globex',
    matches: ({ has, createdObject, hasKnownContact, hasUnknownName, hasChannel }) =>
      (has('create', 'new', 'log') || (has('set') && has('contact'))) &&
      createdObject === null &&
      !hasKnownContact &&
      (hasChannel || hasUnknownName || has('employer', 'employerSuffix', 'companyType')),
  },
  {
    intent: 'moveDeal',
    example: 'Acme is negotiating now',
    matches: ({ has, hasStage, hasStageName, hasRecord, hasActivity, hasAmount, hasDate }) =>
      !has('show', 'map', 'filter') &&
      !hasActivity &&
      (hasStageName || !has('outreach')) &&
      (hasStage || has('nextStage', 'previousStage')
        ? hasRecord || has('move')
        : !hasAmount &&
          !hasDate &&
          (has('move') ? hasRecord || has('deal') : has('set') && has('stage'))),
  },
  {
    intent: 'filterMap',
    example: 'deals over 10k',
    matches: ({ has, hasRecordName, hasStageName, hasTag, hasAmount }) =>
      !hasRecordName &&
      has('deal', 'contact') &&
      (hasStageName || hasTag || (hasAmount && has('minimum', 'maximum'))),
  },
  {
    intent: 'addFollowUp',
    example: 'try Dana again next week',
    matches: ({ has, hasRecordName, hasFutureDate, hasActivity }) =>
      hasRecordName &&
      hasFutureDate &&
      !hasActivity &&
      !has('move', 'set', 'show', 'close', 'log', 'past'),
  },
  {
    intent: 'logActivity',
    example: 'log something for Dana',
    matches: ({ has, hasRecordName, hasChannel }) =>
      has('log') && hasRecordName && !hasChannel && !has('show'),
  },
];
