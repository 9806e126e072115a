const LIST_ITEM = /"((?:[^"]|"")*)"(?= *(?:[,;|\n]|$))|(?::::|([^,;|\s](?:(?!:::)[^,;|\n])*))/g;
const LIST_SYNTAX = /[",;|\n]|:::/;

/** Puts several values in one cell. A value that contains a separator is quoted. */
export function joinList(items: string[]): string {
  return items
    .map((item) => (LIST_SYNTAX.test(item) ? `"${item.replaceAll('"', '""')}"` : item))
    .join('; ');
}

/** Splits at commas, semicolons, pipes, line breaks and Google's `:::`, except inside quotes. */
export function splitList(text: string): string[] {
  if (!LIST_SYNTAX.test(text)) {
    return [text];
  }
  return Array.from(text.matchAll(LIST_ITEM), ([, quotedItem, plainItem = '']) =>
    (quotedItem?.replaceAll('""', '"') ?? plainItem).trim(),
  ).filter(Boolean);
}
