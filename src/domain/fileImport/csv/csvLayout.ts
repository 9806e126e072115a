import { compact, maxBy, sumBy } from 'es-toolkit';
import { findHeaderField } from './columnMapping';
import { type CsvRow, parseCsvRows } from './csvRows';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 20;

export interface CsvLayout {
  delimiter: string;
  /** The index, among the rows that are not empty, of the first row below any title rows. */
  firstRowIndex: number;
  /** True when that row contains a known column name. */
  hasHeaderRow: boolean;
}

export interface CsvTable extends CsvLayout {
  rows: CsvRow[];
}

/**
 * Finds the delimiter and the row that give the most known column names. Without any, it takes
 * the delimiter that gives the most cells.
 */
export function detectCsvLayout(text: string): CsvLayout {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rows = Array.from(parseCsvRows(text.slice(0, SAMPLE_LENGTH), delimiter)).slice(
      0,
      SAMPLE_ROW_COUNT,
    );
    const cellCount = sumBy(rows, ({ cells }) => cells.length);
    return rows.map(({ cells }, rowIndex) => ({
      delimiter,
      rowIndex,
      fieldCount: new Set(compact(cells.map((cell) => findHeaderField(cell, 'deal')))).size,
      // A title has one cell, so it loses against any row of a table with several columns.
      cellCount: compact(cells).length > 1 ? cellCount : 0,
    }));
  });
  const maxFieldCount = Math.max(0, ...candidates.map(({ fieldCount }) => fieldCount));
  const bestCandidate = maxBy(
    candidates.filter(({ fieldCount }) => fieldCount === maxFieldCount),
    ({ cellCount }) => cellCount,
  );
  const hasHeaderRow = maxFieldCount > 0;
  return {
    delimiter: bestCandidate?.delimiter ?? ',',
    firstRowIndex: hasHeaderRow && bestCandidate ? bestCandidate.rowIndex : 0,
    hasHeaderRow,
  };
}
