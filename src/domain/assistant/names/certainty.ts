import { ACTIVITY_TYPES } from '@/domain/activities/activity';
import { type Analysis, listConcepts, listMentions } from '../analysis';
import type { ConceptMatch } from '../concepts/findConcepts';
import {
  type CommandText,
  getNormalizedText,
  isCapitalized,
  isProperNoun,
} from '../text/commandText';
import { getGap, getLength, maskSpans, type TextSpan } from '../text/spans';
import { isCjk, splitWords } from '../text/words';
import { type Mention, RANKS } from './findMentions';

/** Two characters of one script. Hiragana is left out, because it spells the grammar. */
const SAME_SCRIPT_PAIR = /^([\u3400-\u9fff]{2}|[\u30a1-\u30fc]{2}|[\uac00-\ud7af]{2})$/;

const SHORT_CJK_NAME_LENGTH = 2;

/** False when the text may name someone who is not in the workspace, so the user must be asked. */
export function isCertain(analysis: Analysis, mention: Mention): boolean {
  if (mention.rank === RANKS.ordinaryWord && !isUsedAsName(analysis, mention)) {
    return false;
  }
  const foreignWords = listForeignWords(analysis, mention);
  const foreignNames = foreignWords.filter(
    (word) =>
      isProperNoun(analysis.text, word) ||
      listConcepts(analysis, 'employerSuffix', 'companyType', 'industry').some(
        (suffix) => word.start < suffix.start && suffix.start <= word.end,
      ),
  );
  if (listMentions(analysis, 'person', 'company').length === 0 && foreignNames.length > 0) {
    return false;
  }
  if (mention.rank === RANKS.fullName) {
    // 王伟明 starts with the full name 王伟.
    const isShortName = isPerson(mention) && getLength(mention) === SHORT_CJK_NAME_LENGTH;
    return !(
      isShortName &&
      foreignWords.some((word) => word.start === mention.end && getLength(word) === 1)
    );
  }
  return !(
    isSimilarFirstName(mention) ||
    foreignWords.some((word) => continuesName(analysis, mention, word)) ||
    foreignNames.some((word) => isEmployer(analysis, mention, word))
  );
}

/** True for the "mark" of "called mark", and false for that of "please mark it as won". */
function isUsedAsName(analysis: Analysis, mention: Mention): boolean {
  const predecessors = listConcepts(analysis, ...ACTIVITY_TYPES, 'tag', 'employer');
  return (
    isProperNoun(analysis.text, mention) ||
    predecessors.some(({ end }) => end + 1 === mention.start)
  );
}

/** The words that are neither vocabulary nor part of a name that agrees with `mention`. */
function listForeignWords(
  { text, concepts, mentions, dates }: Analysis,
  mention: Mention,
): TextSpan[] {
  const contactIds = new Set(mention.matches.map(({ name }) => name.contactId));
  const agreeingMentions = mentions.filter(({ matches }) =>
    matches.some(({ name }) => name.contactId === null || contactIds.has(name.contactId)),
  );
  // A one-character word, like 이 or 向, is also a family name or a syllable of a given name.
  const isNameSyllable = (term: ConceptMatch): boolean =>
    isPerson(mention) &&
    term.concept !== 'connector' &&
    getLength(term) === 1 &&
    isCjk(text.normalized.charAt(term.start)) &&
    mention.rank < RANKS.fullName;
  const terms = concepts.filter((term) => term.concept !== 'industry' && !isNameSyllable(term));
  const remainder = maskSpans(text.normalized, [...terms, ...agreeingMentions, ...dates]);
  return splitWords(remainder).filter((word) => !/\d/.test(word.text));
}

/** "Mario" is more likely another person than a misspelled "Maria". */
function isSimilarFirstName({ matches }: Mention): boolean {
  return matches.every(
    (match) =>
      match.name.kind === 'person' && match.hasFirstKey && match.typoCount === match.keyCount,
  );
}

/** True for the "Smith" of "Dana Smith", when `mention` is the "Dana" of Dana Reyes. */
function continuesName({ text }: Analysis, mention: Mention, word: TextSpan): boolean {
  const isAfter = word.start >= mention.end;
  const boundary = isAfter ? mention.end : word.end;
  const separator = text.normalized.slice(boundary, boundary + getGap(mention, word));
  if (!/^[ -]?$/.test(separator)) {
    return false;
  }
  const replacesPart = mention.matches.every((match) =>
    isAfter ? !match.hasLastKey : !match.hasFirstKey,
  );
  if (isCjk(word.text)) {
    const isAttached = SAME_SCRIPT_PAIR.test(text.normalized.slice(boundary - 1, boundary + 1));
    const isSpacedNamePart =
      separator === ' ' && isPerson(mention) && getLength(word) <= SHORT_CJK_NAME_LENGTH;
    return (
      (isAttached && getLength(mention) === 1 && isAfter) ||
      (replacesPart &&
        (isAttached || (isSpacedNamePart && isCjk(getNormalizedText(text, mention)))))
    );
  }
  return (
    isProperNoun(text, word) ||
    (replacesPart && isCapitalized(text, word) === isDeliberatelyCapitalized(text, mention))
  );
}

/** A keyboard capitalizes the first word by itself, so "Dana smith" is a lowercase name. */
function isDeliberatelyCapitalized(text: CommandText, mention: Mention): boolean {
  return isCapitalized(text, mention) && (!isPerson(mention) || /.\p{Lu}/u.test(text.original));
}

/** True for the "Globex" of "Dana from Globex". */
function isEmployer(analysis: Analysis, mention: Mention, word: TextSpan): boolean {
  return listConcepts(analysis, 'employer', 'affiliation').some(
    (marker) => marker.start === mention.end + 1 && marker.end + 1 === word.start,
  );
}

function isPerson({ matches }: Mention): boolean {
  return matches.some(({ name }) => name.kind === 'person');
}
