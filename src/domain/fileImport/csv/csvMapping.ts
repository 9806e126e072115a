import { range } from 'es-toolkit';
import { cleanText, readCell } from '../cellText';
import type { ImportField, ImportRecordType } from '../importFields';
import type { ImportChoices } from '../importPreview';
import { detectRecordType, mapHeaders } from './columnMapping';
import type { CsvTable } from './csvLayout';
import type { CsvRow } from './csvRows';

const EXAMPLE_ROW_COUNT = 200;

export interface CsvColumn {
  index: number;
  header: string;
  /** The column's first value. */
  example: string;
  field: ImportField | null;
}

export interface CsvMapping {
  recordType: ImportRecordType;
  hasHeaderRow: boolean;
  columns: CsvColumn[];
}

export function getDataRows({ rows, firstRowIndex }: CsvTable, hasHeaderRow: boolean): CsvRow[] {
  return hasHeaderRow ? rows.slice(firstRowIndex + 1) : rows;
}

/** Maps the columns automatically, except where the user has made a choice. */
export function buildCsvMapping(table: CsvTable, choices: ImportChoices): CsvMapping {
  const hasHeaderRow = choices.hasHeaderRow ?? table.hasHeaderRow;
  const exampleRows = getDataRows(table, hasHeaderRow).slice(0, EXAMPLE_ROW_COUNT);
  const headers = hasHeaderRow
    ? (table.rows[table.firstRowIndex]?.cells ?? []).map(cleanText)
    : range(Math.max(0, ...exampleRows.map(({ cells }) => cells.length))).map(() => '');
  const recordType = choices.recordType ?? detectRecordType(headers);
  const fieldsByColumn = { ...mapHeaders(headers, recordType), ...choices.fieldsByColumn };
  return {
    recordType,
    hasHeaderRow,
    columns: headers.map((header, index) => ({
      index,
      header,
      example: readCell(exampleRows.find(({ cells }) => cells[index]?.trim())?.cells[index] ?? ''),
      field: fieldsByColumn[index] ?? null,
    })),
  };
}
