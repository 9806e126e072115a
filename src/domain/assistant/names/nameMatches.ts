import { dropRightWhile, dropWhile } from 'es-toolkit';
import { containsSpan, type Span } from '../text/spans';
import { isCjk } from '../text/words';
import type { KeyMatch } from './keyMatches';
import { appendValue, type IndexedName, type RecordIndex } from './recordIndex';

/** Consecutive parts of one name in the text. */
export interface NameMatch extends Span {
  name: IndexedName;
  isComplete: boolean;
  hasFirstKey: boolean;
  hasLastKey: boolean;
  isWeak: boolean;
  keyCount: number;
  typoCount: number;
}

const NAME_SEPARATOR = /^[ .'&+/・·-]{0,3}$/;

export function findNameMatches(
  text: string,
  keyMatches: KeyMatch[],
  index: RecordIndex,
): NameMatch[] {
  const runsByName = new Map<IndexedName, KeyMatch[][]>();
  for (const match of keyMatches) {
    for (const name of index.namesByKey.get(match.key) ?? []) {
      const run = runsByName.get(name)?.at(-1);
      if (
        run &&
        !isRepetition(name, run, match) &&
        NAME_SEPARATOR.test(text.slice(run.at(-1)?.end, match.start))
      ) {
        run.push(match);
      } else {
        appendValue(runsByName, name, [match]);
      }
    }
  }
  return [...runsByName].flatMap(([name, runs]) => runs.flatMap((run) => describeRun(name, run)));
}

function describeRun(name: IndexedName, run: KeyMatch[]): NameMatch[] {
  const isWeak = run.every((match) => match.isWeak);
  const isComplete = name.keys.every((key) => run.some((match) => match.key === key));
  const matches = isComplete || isWeak ? run : trimWeakMatches(run);
  const [first] = matches;
  const last = matches.at(-1);
  const exactMatches = matches.filter((match) => !match.isMisspelled);
  const typoCount = matches.filter(
    (match) => !exactMatches.some((exact) => containsSpan(exact, match)),
  ).length;
  if (!first || !last || (isWeak && typoCount > 0)) {
    return [];
  }
  return [
    {
      name,
      start: first.start,
      end: last.end,
      isComplete,
      hasFirstKey: matches.some(({ key }) => key === name.keys[0]),
      hasLastKey: matches.some(({ key }) => key === name.keys.at(-1)),
      // Ordinary words count if they spell a whole name ("Will May") or a long tag ("Do not call").
      isWeak: isWeak && !(isComplete && matches.length > (name.contactId === null ? 2 : 1)),
      keyCount: matches.length,
      typoCount,
    },
  ];
}

/** Keeps "the Acme" from matching "The Acme Group" better than "Acme Logistics". */
function trimWeakMatches(run: KeyMatch[]): KeyMatch[] {
  const isOrdinaryWord = (match: KeyMatch): boolean =>
    match.isWeak && !isCjk(match.key) && !/\d/.test(match.key);
  return dropRightWhile(dropWhile(run, isOrdinaryWord), isOrdinaryWord);
}

/** True for the second word of "mark Mark", unless the name itself repeats the key. */
function isRepetition({ keys }: IndexedName, run: KeyMatch[], { key }: KeyMatch): boolean {
  return run.some((match) => match.key === key) && keys.indexOf(key) === keys.lastIndexOf(key);
}
