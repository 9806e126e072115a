import { listConcepts, type TextAnalysis } from '../analysis';
import { getNormalizedText, getOriginalText, isProperNoun } from '../text/commandText';
import { containsSpan, getGap, getLength, type Span } from '../text/spans';
import { isCjk, splitWords } from '../text/words';
import type { Concept } from '../vocabulary/vocabulary';
import { listSegments, trimSpan } from './freeText';

type ContactSpans = Partial<Record<'name' | 'company' | 'address', Span>>;

const FIELD_MARKERS: Concept[] = [
  'named',
  'employer',
  'employerSuffix',
  'addressLabel',
  'channelLabel',
];
const COMMAND_WORDS: Concept[] = ['create', 'log', 'contact', 'polite'];
const HOUSE_NUMBER = /(?<![a-z])\d+[a-d]?(?![a-z\d])/;

/** Assigns the free text of a "create contact" command to the name, the company and the address. */
export function findContactFields(analysis: TextAnalysis, channels: Span[]): ContactSpans {
  const commandWords = listConcepts(analysis, ...COMMAND_WORDS);
  // Away from the command, these words belong to a name, like "New York" or "Mark".
  const modifiers = listConcepts(analysis, 'new', 'set', 'meeting').filter(
    (word) =>
      word.start === 0 ||
      (!isProperNoun(analysis.text, word) &&
        commandWords.some(
          ({ concept, start }) =>
            concept === 'contact' && start >= word.end && start <= word.end + 1,
        )),
  );
  const delimiters = [
    ...channels,
    ...commandWords,
    ...modifiers,
    ...listConcepts(analysis, ...FIELD_MARKERS),
  ];
  const segments = listSegments(analysis, delimiters);
  const followsMarker = (segment: Span, concept: Concept): boolean => {
    const gap = { start: segments[segments.indexOf(segment) - 1]?.end ?? 0, end: segment.start };
    return listConcepts(analysis, concept).some((marker) => containsSpan(gap, marker));
  };

  const street = segments
    .slice(1)
    .find(
      (segment) =>
        followsMarker(segment, 'addressLabel') ||
        HOUSE_NUMBER.test(getNormalizedText(analysis.text, segment)),
    );
  const address = street && extendAddress(analysis, street, segments, delimiters);
  const others = segments.filter((segment) => !address || !containsSpan(address, segment));
  const company = others.find((segment, index) => {
    const next = others[index + 1];
    return followsMarker(segment, 'employer') || (next && followsMarker(next, 'employerSuffix'));
  });
  const [name, unlabeledCompany] = keepProperNouns(
    analysis,
    others.filter((segment) => segment !== company),
  );
  if (!name || company) {
    return { name, company, address };
  }
  const parts = splitNameAndCompany(analysis, name);
  return {
    name: parts.name ?? unlabeledCompany,
    company: parts.company ?? unlabeledCompany,
    address,
  };
}

/** If the user capitalizes names, the lowercase words around them are not part of any name. */
function keepProperNouns({ text }: TextAnalysis, segments: Span[]): Span[] {
  const words = splitWords(text.normalized).filter(
    (word) => isCjk(word.text) || /\p{Lu}/u.test(getOriginalText(text, word)),
  );
  const names = segments.flatMap((segment) => {
    const [first, ...others] = words.filter((word) => getGap(word, segment) < 0);
    const last = others.at(-1) ?? first;
    return first && last && (last.start > 0 || isCjk(last.text))
      ? { start: Math.max(first.start, segment.start), end: Math.min(last.end, segment.end) }
      : [];
  });
  return names.length > 0 ? names : segments;
}

/** An address runs across commas up to the next field. In "Rua Augusta, 15" it starts earlier. */
function extendAddress(
  analysis: TextAnalysis,
  street: Span,
  segments: Span[],
  delimiters: Span[],
): Span {
  const isBareNumber = /^\d+$/.test(getNormalizedText(analysis.text, street));
  const first = (isBareNumber && segments.slice(1)[segments.indexOf(street) - 2]) || street;
  const limit = Math.min(
    ...delimiters.map(({ start }) => start).filter((start) => start >= street.end),
  );
  return { start: first.start, end: (segments.findLast(({ end }) => end <= limit) ?? street).end };
}

function splitNameAndCompany(analysis: TextAnalysis, segment: Span): ContactSpans {
  const { start, end } = segment;
  const listInside = (...names: Concept[]): Span[] =>
    listConcepts(analysis, ...names).filter((match) => containsSpan(segment, match));
  const listWordsBefore = (index: number): string[] =>
    analysis.text.normalized.slice(start, index).trim().split(' ');

  // "Van" is a part of the name in "Jan van Dijk", and introduces the company after a full name.
  const affiliation = listInside('affiliation').find(
    (marker) => listWordsBefore(trimSpan(analysis, { start, end: marker.start }).end).length >= 2,
  );
  if (affiliation) {
    return {
      name: trimSpan(analysis, { start, end: affiliation.start }),
      company: trimSpan(analysis, { start: affiliation.end, end }),
    };
  }
  const companyType = listInside('companyType', 'industry').at(-1);
  if (!companyType) {
    return { name: segment };
  }
  const words = splitWords(analysis.text.normalized.slice(start, end)).map((word) => ({
    start: start + word.start,
    end: start + word.end,
  }));
  const company = words.find((word) => containsSpan(word, companyType));
  if (
    !company ||
    !isCjk(getNormalizedText(analysis.text, company)) ||
    getLength(company) === getLength(companyType)
  ) {
    return { company: segment };
  }
  const name = trimSpan(
    analysis,
    company.start === start ? { start: company.end, end } : { start, end: company.start },
  );
  return { name: getLength(name) > 0 ? name : undefined, company };
}
