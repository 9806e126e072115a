import { range } from 'es-toolkit';
import { parseCsvRows } from './csvRows';

const parseRows = (text: string) => Array.from(parseCsvRows(text, ','));

test('numbers rows as a spreadsheet does', () => {
  expect(parseRows('a,b\n\n"c\nd",e\nf,g').map((row) => row.rowNumber)).toEqual([1, 3, 4]);
});

test('continues on the line after an unclosed quote', () => {
  expect(parseRows('"a,b\nc,"d"\ne,f')).toMatchObject([
    { hasUnclosedQuote: true },
    { cells: ['c', 'd'] },
    { cells: ['e', 'f'] },
  ]);
});

test('reads multi-line cells in a file that takes several parse steps', () => {
  const expectedCells = range(30_000).map((index) => [`first\nsecond ${index}`, String(index)]);
  const text = expectedCells.map(([note, id]) => `"${note}",${id}`).join('\n');
  expect(parseRows(text).map((row) => row.cells)).toEqual(expectedCells);
});
