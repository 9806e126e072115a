import { uniq, uniqBy } from 'es-toolkit';

/** The formats in which one kind of value is written, such as the two date orders. */
export interface ValueSyntax<Format, Value> {
  formats: readonly Format[];
  /** Returns null when `text` is invalid in `format`. */
  parseText: (text: string, format: Format) => Value | null;
}

interface Interpretation<Format, Value> {
  format: Format;
  value: Value;
}

export interface FormatInference<Format, Value> {
  /** A text whose value depends on the format, or null when the format makes no difference. */
  ambiguity: { text: string; interpretations: Interpretation<Format, Value>[] } | null;
  /** Null when the user has to choose. */
  format: Format | null;
}

/**
 * Infers a column's format from its texts that are valid in only one format. `defaultFormat`
 * applies when there is no such text, and none applies when those texts disagree.
 */
export function inferFormat<Format, Value>(
  texts: string[],
  syntax: ValueSyntax<Format, Value>,
  defaultFormat: Format | null,
): FormatInference<Format, Value> {
  const provenFormats = new Set<Format>();
  let ambiguity = null;
  for (const text of texts) {
    const interpretations = listInterpretations(text, syntax);
    if (interpretations.length === 1) {
      interpretations.forEach(({ format }) => provenFormats.add(format));
    } else if (uniqBy(interpretations, ({ value }) => value).length > 1) {
      ambiguity ??= { text, interpretations };
    }
  }
  const [provenFormat = defaultFormat] = provenFormats;
  return { ambiguity, format: provenFormats.size > 1 ? null : provenFormat };
}

/** Returns the value of `text` in `columnFormat` if it has one, or else its distinct values. */
export function listPossibleValues<Format, Value>(
  text: string,
  syntax: ValueSyntax<Format, Value>,
  columnFormat: Format | null,
): Value[] {
  const columnValue = columnFormat === null ? null : syntax.parseText(text, columnFormat);
  return columnValue === null
    ? uniq(listInterpretations(text, syntax).map(({ value }) => value))
    : [columnValue];
}

function listInterpretations<Format, Value>(
  text: string,
  { formats, parseText }: ValueSyntax<Format, Value>,
): Interpretation<Format, Value>[] {
  return formats.flatMap((format) => {
    const value = parseText(text, format);
    return value === null ? [] : [{ format, value }];
  });
}
