import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

const PROPERTY_START = /^(?:[\w-]+\.)?([\w-]+) *(;(?:"[^"]*"|[^:"]){0,1000})?:/;
const QUOTED_PRINTABLE = /QUOTED-PRINTABLE/i;

export interface ContentLine {
  /** In upper case, without its group. */
  name: string;
  /** In upper case and unparsed, because version 2.1 omits the parameter names. */
  parameters: string;
  value: string;
}

/** Yields the unfolded lines of a vCard file. `text` must use `\n` line endings. */
export function* parseContentLines(text: string): Generator<ContentLine> {
  const lines = text.split('\n');
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index] ?? '';
    const [start, name, parameters = ''] = PROPERTY_START.exec(line) ?? [];
    if (!start || !name) {
      continue;
    }
    const hasSoftBreaks = QUOTED_PRINTABLE.test(parameters);
    const segments: string[] = [];
    let segment = line.slice(start.length);
    for (; index + 1 < lines.length; index += 1) {
      const nextLine = lines[index + 1] ?? '';
      if (hasSoftBreaks && segment.trimEnd().endsWith('=') && !nextLine.startsWith('END:')) {
        segments.push(segment.trimEnd().slice(0, -1));
        segment = nextLine;
      } else if (/^[ \t]/.test(nextLine)) {
        segments.push(segment);
        segment = nextLine.slice(1);
      } else {
        break;
      }
    }
    yield {
      name: name.toUpperCase(),
      parameters: parameters.toUpperCase(),
      value: segments.join('') + segment,
    };
  }
}

/** Decodes a quoted-printable value, in its own character set or else in `fileEncoding`. */
export function decodeValue({ parameters, value }: ContentLine, fileEncoding: string): string {
  if (!QUOTED_PRINTABLE.test(parameters)) {
    return value;
  }
  const encoding =
    normalizeEncoding(/CHARSET="?([\w-]+)/.exec(parameters)?.[1] ?? '') ?? fileEncoding;
  return value.replace(/[ -~]+/g, (asciiText) => {
    const bytes = Uint8Array.from(asciiText.match(/=[\dA-F]{2}|./gi) ?? [], (token) =>
      token.length === 1 ? token.charCodeAt(0) : parseInt(token.slice(1), 16),
    );
    return legacyHookDecode(bytes, encoding);
  });
}

export function unescapeValue(value: string): string {
  return value.replace(/\\([\\,;:nN])/g, (_match, character: string) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );
}

/** Splits at unescaped separators. ical.js misses a separator after an escaped backslash. */
export function splitValue(value: string, separator: ';' | ','): string[] {
  const components: string[] = [];
  let start = 0;
  for (const { 0: token, index } of value.matchAll(/\\.|[;,]/g)) {
    if (token === separator) {
      components.push(value.slice(start, index));
      start = index + 1;
    }
  }
  return [...components, value.slice(start)].map(unescapeValue);
}
