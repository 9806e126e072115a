/** CSI (colors, cursor), OSC (links, titles) and character set sequences of ECMA-48. */
const ANSI_ESCAPE = /\u001b(?:\[[0-?]*[@-~]|\][^\u0007\u001b\n]*(?:\u0007|\u001b\\)|\([0-B])/g;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_OR_LONE_SURROGATE = /(?![\n\t])[\p{Cc}\ud800-\udfff]/gu;

export function removeAnsiEscapes(text: string): string {
  return text.replace(ANSI_ESCAPE, '');
}

/**
 * Removes ANSI escape sequences, control characters and lone surrogates; the server rejects NUL and
 * the surrogates. Tabs remain, and every line break becomes `\n`.
 */
export function sanitizeText(text: string): string {
  return removeAnsiEscapes(text).replace(LINE_BREAK, '\n').replace(CONTROL_OR_LONE_SURROGATE, '');
}

/** Like `sanitizeText`, with a space in place of tabs and line breaks. */
export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/[\n\t]+/g, ' ');
}
