import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detectCsvLayout } from '@/domain/fileImport/csv/csvLayout';
import { parseCsvRows } from '@/domain/fileImport/csv/csvRows';
import {
  ImportFileError,
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from '@/domain/fileImport/importIssues';
import { DEFAULT_ENCODING, type ImportSource } from '@/domain/fileImport/importPreview';
import { isVcardText, parseVcardRows } from '@/domain/fileImport/vcard/vcardRows';
import { removeAnsiEscapes } from '@/domain/sanitizeText';
import type { PickedFile } from '@/services/device/files';
import { mapInTimeSlices } from './timeSlices';

const SPREADSHEET_NAME = /\.(xls[xmb]?|ods|numbers)$/i;

/** Splits `file` into rows. Throws `ImportFileError` when the whole file is refused. */
export async function readImportSource(
  file: PickedFile,
  encoding = DEFAULT_ENCODING,
): Promise<ImportSource> {
  if (SPREADSHEET_NAME.test(file.name)) {
    throw new ImportFileError('spreadsheet');
  }
  if (file.size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new ImportFileError('tooLarge');
  }
  const text = await readFileText(file, encoding);
  if (isVcardText(text)) {
    return { format: 'vcard', rows: await collectRows(parseVcardRows(text, encoding), 0) };
  }

  const layout = detectCsvLayout(text);
  if (!layout.hasHeaderRow && text.includes('\0')) {
    throw new ImportFileError('notText');
  }
  const rows = await collectRows(
    parseCsvRows(text, layout.delimiter),
    layout.hasHeaderRow ? layout.firstRowIndex + 1 : 0,
  );
  if (rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT)) {
    throw new ImportFileError('tooManyColumns');
  }
  return { format: 'csv', table: { ...layout, rows } };
}

async function readFileText(file: PickedFile, encoding: string): Promise<string> {
  // A color code can contain semicolons, so it must go before the text is split into values.
  const text = removeAnsiEscapes(legacyHookDecode(await file.readBytes(), encoding));
  // Some versions of iOS end a line with CR CR LF.
  return text.replace(/\r\r\n|\r\n?/g, '\n');
}

async function collectRows<Row>(
  rowIterator: Iterable<Row>,
  headerRowCount: number,
): Promise<Row[]> {
  const rows = await mapInTimeSlices(rowIterator, (row, index) => {
    if (index - headerRowCount >= MAX_ROW_COUNT) {
      throw new ImportFileError('tooManyRows');
    }
    return row;
  });
  if (rows.length <= headerRowCount) {
    throw new ImportFileError('empty');
  }
  return rows;
}
