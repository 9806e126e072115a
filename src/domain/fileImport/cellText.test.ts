import { cleanText, escapeCell, readCell } from './cellText';

test('removes control and zero-width characters', () => {
  expect(cleanText(' \u202aDa\0na\u200b\u00a0Reyes ')).toBe('Dana Reyes');
});

test.each(['=1+1', '+49 30 5550123', '-2', '@SUM(A1)'])('escapes %s with an apostrophe', (text) => {
  expect(escapeCell(text)).toBe(`'${text}`);
});

test.each(['=1+1', "'=1+1", "'t Hooft", 'N/A', '-'])('reads %s back after escaping it', (text) => {
  expect(readCell(escapeCell(text))).toBe(text);
});

test.each(['N/A', '#N/A', 'NULL', '-'])('reads the marker %s as empty', (text) => {
  expect(readCell(text)).toBe('');
});
