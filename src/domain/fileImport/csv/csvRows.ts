import Papa from 'papaparse';

/** The number of characters that is parsed in one step, and so the length limit of a row. */
const WINDOW_LENGTH = 256 * 1024;

export interface CsvRow {
  rowNumber: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

interface ParsedRow extends Omit<CsvRow, 'rowNumber'> {
  length: number;
}

/** Yields the rows that are not empty. `text` must use `\n` line endings. */
export function* parseCsvRows(text: string, delimiter: string): Generator<CsvRow> {
  const csv = `${removeSpacesBeforeQuotes(text, delimiter)}\n`;
  let rowNumber = 0;
  let offset = 0;
  while (offset < csv.length) {
    const validRows = parseValidRows(csv.slice(offset, offset + WINDOW_LENGTH), delimiter);
    const rows = validRows.length > 0 ? validRows : [readMalformedLine(csv, offset)];
    for (const { cells, hasUnclosedQuote, length } of rows) {
      rowNumber += 1;
      offset += length;
      if (cells.some((cell) => cell.trim() !== '')) {
        yield { rowNumber, cells, hasUnclosedQuote };
      }
    }
  }
}

/** Stops before the first row that is malformed or cut off by the end of `csv`. */
function parseValidRows(csv: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let rowStart = 0;
  Papa.parse<string[]>(csv, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta: { cursor } }, parser) {
      if (errors.length > 0 || cursor === rowStart || csv[cursor - 1] !== '\n') {
        parser.abort();
        return;
      }
      rows.push({ cells: data, hasUnclosedQuote: false, length: cursor - rowStart });
      rowStart = cursor;
    },
  });
  return rows;
}

/** Takes one line only, because an unclosed quote would otherwise absorb the rows after it. */
function readMalformedLine(csv: string, offset: number): ParsedRow {
  const line = csv.slice(offset, csv.indexOf('\n', offset));
  return { cells: [line], hasUnclosedQuote: true, length: line.length + 1 };
}

/** Papa Parse recognizes a quote only as the first character of a cell. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}\n]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.includes(' "') ? text.replace(quotedCell, '$1$2') : text;
}
