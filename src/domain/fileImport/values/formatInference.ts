/** Parses `text` in one format, such as a date order. Returns null when it is invalid in it. */
export type FormatParser<Format, Value> = (text: string, format: Format) => Value | null;

export interface FormatInference<Format> {
  /** A text whose value depends on the format, or null when the format makes no difference. */
  ambiguousText: string | null;
  /** Null when the user has to choose. */
  format: Format | null;
}

/** Returns the value of `text` in `preferredFormat` if it has one, or else in each of `formats`. */
export function listInterpretations<Format, Value>(
  text: string,
  formats: readonly Format[],
  parseText: FormatParser<Format, Value>,
  preferredFormat: Format | null = null,
): Value[] {
  const preferredValue = preferredFormat === null ? null : parseText(text, preferredFormat);
  if (preferredValue !== null) {
    return [preferredValue];
  }
  return [...new Set(formats.map((format) => parseText(text, format)))].filter(
    (value) => value !== null,
  );
}

/**
 * Infers a column's format from its texts that are valid in only one format. `defaultFormat`
 * applies when there is no such text, and none applies when those texts disagree.
 */
export function inferFormat<Format, Value>(
  texts: string[],
  formats: readonly Format[],
  parseText: FormatParser<Format, Value>,
  defaultFormat: Format | null,
): FormatInference<Format> {
  const provenFormats = new Set<Format>();
  let ambiguousText: string | null = null;
  for (const text of new Set(texts)) {
    const validFormats = formats.filter((format) => parseText(text, format) !== null);
    if (validFormats.length === 1) {
      validFormats.forEach((format) => provenFormats.add(format));
    } else if (ambiguousText === null && listInterpretations(text, formats, parseText).length > 1) {
      ambiguousText = text;
    }
  }
  const [provenFormat = defaultFormat] = provenFormats;
  return { ambiguousText, format: provenFormats.size > 1 ? null : provenFormat };
}
