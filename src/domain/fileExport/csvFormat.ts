import Papa from 'papaparse';
import { escapeCell } from '../fileImport/cellText';
import type { DecimalSeparator } from '../money/parseAmount';

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

type CsvCell = string | number | null | undefined;

/** The function that returns a record's cell, by column header. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

export function formatCsvHeader<Row>(
  columns: CsvColumns<Row>,
  decimalSeparator: DecimalSeparator,
): string {
  return BYTE_ORDER_MARK + formatLines([Object.keys(columns)], decimalSeparator);
}

export function formatCsvRows<Row>(
  columns: CsvColumns<Row>,
  rows: Row[],
  decimalSeparator: DecimalSeparator,
): string {
  const cellGetters = Object.values(columns);
  return rows.length === 0
    ? ''
    : formatLines(
        rows.map((row) => cellGetters.map((getCell) => getCell(row))),
        decimalSeparator,
      );
}

function formatLines(lines: CsvCell[][], decimalSeparator: DecimalSeparator): string {
  const formatCell = (cell: CsvCell): string =>
    typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : escapeCell(cell ?? '');
  // Where the decimal separator is a comma, spreadsheets expect semicolons between cells.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  // A spreadsheet with the other delimiter must not start a cell, and so a formula, inside a text.
  const needsQuotes = (text: string): boolean => /[,;\t]/.test(text);
  return `${Papa.unparse(
    lines.map((cells) => cells.map(formatCell)),
    { delimiter, quotes: needsQuotes },
  )}\r\n`;
}
