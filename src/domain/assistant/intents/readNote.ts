import { maxBy } from 'es-toolkit';
import { MAX_NOTE_LENGTH } from '@/domain/activities/activity';
import { type Analysis, listConcepts, listMentions, listUnknownWords } from '../analysis';
import { RANKS } from '../names/findMentions';
import { getLength, overlapsAny, type Span } from '../text/spans';
import { findQuotation, listSegments, readSpan, trimSpan } from '../values/freeText';
import type { NotedCommand } from './splitNote';

/** Reads the note after its separator, without a closing date or verb that belongs to the command. */
export function readSeparatedNote(analysis: Analysis, { note, isVerbatim }: NotedCommand): string {
  const head = { start: 0, end: note.start };
  const lastSegment = listSegments(analysis, [head, ...listCommandWords(analysis)]).at(-1);
  const rest = { start: lastSegment?.end ?? note.start, end: note.end };
  const end =
    !isVerbatim && (!lastSegment || overlapsAny(rest, listCommandWords(analysis)))
      ? rest.start
      : note.end;
  return readSpan(analysis, { start: note.start, end }, MAX_NOTE_LENGTH) ?? '';
}

/** Reads a quoted note, or the topic before a word like "の件". */
export function readEmbeddedNote(analysis: Analysis): string | null {
  const [marker] = listConcepts(analysis, 'aboutSuffix');
  const names = listMentions(analysis, 'person', 'company').filter(
    ({ rank }) => rank > RANKS.fragment,
  );
  const topic =
    marker &&
    listSegments(analysis, [marker, ...names, ...listCommandWords(analysis)]).findLast(
      ({ end }) => end <= marker.start,
    );
  return readSpan(analysis, findQuotation(analysis.text) ?? topic, MAX_NOTE_LENGTH);
}

/** Reads "send Dana the quote" from "remind me to send Dana the quote on Friday". */
export function readTask(analysis: Analysis): string | null {
  const contentWords = [
    ...listUnknownWords(analysis),
    ...listConcepts(analysis, 'call', 'email', 'visit', 'meeting', 'outreach', 'proposal'),
  ];
  const segments = listSegments(analysis, listCommandWords(analysis)).filter((segment) =>
    overlapsAny(segment, contentWords),
  );
  const task = maxBy(segments, getLength);
  return readSpan(analysis, task && trimSpan(analysis, task), MAX_NOTE_LENGTH);
}

function listCommandWords(analysis: Analysis): Span[] {
  return [
    ...analysis.dates,
    ...listConcepts(analysis, 'followUp', 'log', 'create', 'set', 'plan', 'note', 'polite'),
  ];
}
