import { cleanText, escapeCell, joinList, readCell, splitList } from './cellText';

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

test.each(['a,b', 'a; b', 'a | b', 'a\nb', 'a ::: b', ',a,,b,'])('splits the list %j', (text) => {
  expect(splitList(text)).toEqual(['a', 'b']);
});

test('keeps a separator inside a joined item', () => {
  const items = ['Food, drink', '12" pipes', 'Retail'];
  expect(splitList(joinList(items))).toEqual(items);
});
