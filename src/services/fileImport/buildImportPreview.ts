import { compact } from 'es-toolkit';
import { buildCsvMapping, getDataRows } from '@/domain/fileImport/csv/csvMapping';
import { createCsvRowReader } from '@/domain/fileImport/csv/csvRowReader';
import {
  MissingStagesError,
  type RowIssue,
  type SourceRow,
} from '@/domain/fileImport/importIssues';
import type {
  ImportChoices,
  ImportContext,
  ImportPreview,
  ImportSource,
} from '@/domain/fileImport/importPreview';
import { inferDealFormats } from '@/domain/fileImport/records/dealFormats';
import { readContact } from '@/domain/fileImport/records/readContact';
import { readDeal } from '@/domain/fileImport/records/readDeal';
import { readRow, type RecordReader } from '@/domain/fileImport/records/readRow';
import { mapInTimeSlices } from './timeSlices';

/** Turns the rows of `source` into records and issues. It stores nothing. */
export async function buildImportPreview(
  source: ImportSource,
  choices: ImportChoices,
  context: ImportContext,
): Promise<ImportPreview> {
  const { countryCode = '', fallbackContactId = '' } = choices;
  if (source.format === 'vcard') {
    return buildContactPreview(source.rows, countryCode);
  }

  const { table } = source;
  const mapping = buildCsvMapping(table, choices);
  const { columns, hasHeaderRow, recordType } = mapping;
  const rows = compact(
    await mapInTimeSlices(getDataRows(table, hasHeaderRow), createCsvRowReader(columns)),
  );
  if (recordType === 'contact') {
    return { ...(await buildContactPreview(rows, countryCode)), mapping };
  }

  if (context.stages.length === 0) {
    throw new MissingStagesError();
  }
  const dealFormats = inferDealFormats(
    { rows, columns, delimiter: table.delimiter },
    choices,
    context,
  );
  const options = { ...context, ...dealFormats, countryCode, fallbackContactId };
  const { records, issues } = await readRows(rows, (values, reportIssue) =>
    readDeal(values, options, reportIssue),
  );
  return { recordType, mapping, dealFormats, contacts: [], deals: records, issues };
}

async function buildContactPreview(rows: SourceRow[], countryCode: string): Promise<ImportPreview> {
  const { records, issues } = await readRows(rows, (values, reportIssue) =>
    readContact(values, countryCode, reportIssue),
  );
  return {
    recordType: 'contact',
    mapping: null,
    dealFormats: null,
    contacts: records,
    deals: [],
    issues,
  };
}

async function readRows<ImportedRecord>(
  rows: SourceRow[],
  readRecord: RecordReader<ImportedRecord>,
): Promise<{ records: ImportedRecord[]; issues: RowIssue[] }> {
  const results = await mapInTimeSlices(rows, (row) => readRow(row, readRecord));
  return {
    records: compact(results.map(({ record }) => record)),
    issues: results.flatMap(({ issues }) => issues),
  };
}
