import { compact, partition } from 'es-toolkit';
import { splitList } from '../cellLists';
import { cleanText, readCell } from '../cellText';
import { type FieldValues, type ImportField, isAddressField } from '../importFields';
import type { SourceRow } from '../importIssues';
import { ADDRESS_GROUPS, getAddressGroup } from './columnMapping';
import type { CsvColumn } from './csvMapping';
import type { CsvRow } from './csvRows';

const LIST_FIELDS = new Set<ImportField>(['email', 'phone', 'tags']);
const TOTAL_ROW =
  /^((grand |sub)?total[es]?|sum|summe|gesamt|totaal|合计|总计|합계|合計):?[^\p{L}]*$/iu;

/** Returns a function that reads the mapped cells of a row, or null for a repeated header row. */
export function createCsvRowReader(columns: CsvColumn[]): (row: CsvRow) => SourceRow | null {
  const [addressColumns, otherColumns] = partition(
    columns.filter(({ field }) => field !== null),
    ({ field }) => isAddressField(field),
  );
  const getGroupColumns = (group: string): CsvColumn[] =>
    addressColumns.filter(({ header }) => getAddressGroup(header) === group);
  const ungroupedColumns = getGroupColumns('');
  const sharedColumns = [...otherColumns, ...ungroupedColumns];
  const addressGroups = [ungroupedColumns, ...ADDRESS_GROUPS.map(getGroupColumns)].filter(
    (group) => group.length > 0,
  );

  return (row) => {
    const { rowNumber, cells } = row;
    if (columns.every(({ header, index }) => cleanText(cells[index] ?? '') === header)) {
      return null;
    }
    const error = findStructureError(row, columns.length);
    if (error) {
      return { rowNumber, values: {}, error };
    }
    const group = selectAddressGroup(addressGroups, cells);
    const rowColumns = group === ungroupedColumns ? sharedColumns : [...group, ...sharedColumns];
    return { rowNumber, values: readValues(rowColumns, cells) };
  };
}

function findStructureError(
  { cells, hasUnclosedQuote }: CsvRow,
  columnCount: number,
): SourceRow['error'] {
  const rowText = compact(cells).join(' ').trim();
  if (hasUnclosedQuote) {
    return { code: 'unclosedQuote', value: rowText };
  }
  const extraCell = cells.slice(columnCount).find(cleanText);
  if (extraCell) {
    return { code: 'extraCells', value: extraCell };
  }
  const isComment = cells.length === 1 && columnCount > 2;
  return isComment || TOTAL_ROW.test(rowText) ? { code: 'notARecord', value: rowText } : undefined;
}

/** Takes the address from one group, so a home street is never combined with a business city. */
function selectAddressGroup(groups: CsvColumn[][], cells: string[]): CsvColumn[] {
  const findGroup = (fields: ImportField[]): CsvColumn[] | undefined =>
    groups.find((group) =>
      group.some(({ field, index }) => field && fields.includes(field) && cells[index]?.trim()),
    );
  return findGroup(['street', 'address']) ?? findGroup(['city', 'postalCode', 'latitude']) ?? [];
}

function readValues(columns: CsvColumn[], cells: string[]): FieldValues {
  const values: FieldValues = {};
  for (const { field, index } of columns) {
    const cell = cells[index] ?? '';
    // An amount keeps its `N/A`, because importing it as 0 needs a warning.
    const text = readCell(cell) || (field === 'value' ? cleanText(cell) : '');
    if (field && text) {
      const texts = LIST_FIELDS.has(field) ? splitList(text) : [text];
      values[field] = values[field]?.concat(texts) ?? texts;
    }
  }
  return values;
}
