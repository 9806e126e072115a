import { type Analysis, hasConcept, type ParserContext } from './analysis';
import { analyzeText } from './analyzeText';
import type { Command, Intent, ParseResult } from './command';
import { buildAddFollowUp, buildLogActivity } from './intents/activityCommands';
import { buildCreateContact } from './intents/contactCommand';
import { buildCloseDeal, buildCreateDeal, buildMoveDeal } from './intents/dealCommands';
import { detectIntent } from './intents/detectIntent';
import { buildFilterMap } from './intents/filterCommand';
import { buildPlanRoute } from './intents/routeCommand';
import { type NotedCommand, splitNote } from './intents/splitNote';
import { buildAddTag } from './intents/tagCommand';

export const MAX_COMMAND_LENGTH = 500;

const COMMAND_BUILDERS: Record<
  Intent,
  (analysis: Analysis, noted: NotedCommand | null) => Command
> = {
  logActivity: buildLogActivity,
  addFollowUp: buildAddFollowUp,
  moveDeal: buildMoveDeal,
  closeDeal: buildCloseDeal,
  createDeal: buildCreateDeal,
  createContact: buildCreateContact,
  addTag: buildAddTag,
  planRoute: buildPlanRoute,
  filterMap: buildFilterMap,
};

export function parseCommand(input: string, context: ParserContext): ParseResult {
  const analysis = analyzeText(input.slice(0, MAX_COMMAND_LENGTH), context);
  const noted = splitNote(analysis);
  const wholeIntent = detectIntent(analysis);
  // What looks like a note can be the end of a question, or of a list of stops.
  const continuesCommand =
    hasConcept(analysis, 'questionMark') ||
    (wholeIntent === 'planRoute' && !hasConcept(analysis, 'past'));
  const intent = noted && (noted.isVerbatim || !continuesCommand) ? noted.intent : wholeIntent;
  return intent ? COMMAND_BUILDERS[intent](analysis, noted) : { intent: 'unknown' };
}
