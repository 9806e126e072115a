import { compact, sortBy } from 'es-toolkit';
import { type Analysis, listUnknownWords, type ParserContext } from './analysis';
import { findConcepts, findMisspelledConcept, selectVocabulary } from './concepts/findConcepts';
import { findMentions, RANKS } from './names/findMentions';
import { createCommandText, isProperNoun } from './text/commandText';
import { containsSpan, getLength, maskSpans, overlapsAny } from './text/spans';
import { findEmails } from './values/channels';
import { findDates } from './values/findDates';
import { findQuotation } from './values/freeText';

/** A shorter capitalized word that resembles a term is more likely a name: "Dean", not "deal". */
const MIN_MISSPELLED_NOUN_LENGTH = 6;

export function analyzeText(input: string, context: ParserContext): Analysis {
  const text = createCommandText(input);
  const searchText = maskSpans(text.normalized, findEmails(text.normalized));
  const vocabulary = selectVocabulary(searchText, context.language);
  const terms = findConcepts(maskSpans(searchText, compact([findQuotation(text)])), vocabulary);
  const mentions = findMentions({ ...text, normalized: searchText }, terms, context.index);
  const names = mentions.filter(({ rank }) => rank > RANKS.fragment);
  const concepts = terms.filter((term) => !names.some((name) => containsSpan(name, term)));
  const exactAnalysis = { context, text, vocabulary, concepts, mentions: names, dates: [] };
  const corrections = listUnknownWords(exactAnalysis)
    .filter((word) => !isProperNoun(text, word) || getLength(word) >= MIN_MISSPELLED_NOUN_LENGTH)
    .flatMap((word) => findMisspelledConcept(word, vocabulary) ?? []);
  const analysis = { ...exactAnalysis, concepts: sortBy([...concepts, ...corrections], ['start']) };
  const dates = findDates(analysis);
  return {
    ...analysis,
    dates,
    mentions: mentions.filter(
      (mention) => names.includes(mention) || !overlapsAny(mention, [...corrections, ...dates]),
    ),
  };
}
