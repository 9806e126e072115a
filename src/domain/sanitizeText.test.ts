import { sanitizeLine, sanitizeText } from './sanitizeText';

test.each([
  ['NUL', 'Da\0na'],
  ['other control characters', '\u0007Da\u007fna\u009c'],
  ['lone surrogates', '\udc00Da\ud83dna'],
  ['color codes', '\u001b[1;31mDana\u001b(B\u001b[m'],
  ['a terminal hyperlink', '\u001b]8;;https://acme.example\u001b\\Dana\u001b]8;;\u0007'],
])('removes %s', (_description, text) => {
  expect(sanitizeText(text)).toBe('Dana');
});

test.each([
  ['line breaks and tabs', 'Units\t40\n\nPrice\t12'],
  ['emoji sequences', '👩‍🔧'],
  ['surrounding spaces', ' Dana '],
  ['brackets without an escape character', 'Cable [30m]'],
])('keeps %s', (_description, text) => {
  expect(sanitizeText(text)).toBe(text);
});

test.each(['\r\n', '\r', '\v', '\u2028'])('converts the line break %j', (lineBreak) => {
  expect(sanitizeText(`first${lineBreak}second`)).toBe('first\nsecond');
});

test('a single line has spaces in place of tabs and line breaks', () => {
  expect(sanitizeLine('North\tBay\r\nSales')).toBe('North Bay Sales');
});
