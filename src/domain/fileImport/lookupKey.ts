import { normalizeText } from '../text';

/** Folds case, accents, spacing and punctuation, so `E-Mail`, `e_mail` and `EMAIL` are equal. */
export function toLookupKey(text: string): string {
  return normalizeText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Maps the lookup key of each name in a comma-separated list to the list's own key. */
export function buildNameIndex<Value extends string>(
  namesByValue: Partial<Record<Value, string>>,
): Map<string, Value> {
  const entries = Object.entries(namesByValue) as [Value, string][];
  return new Map(
    entries.flatMap(([value, names]) => names.split(',').map((name) => [toLookupKey(name), value])),
  );
}
