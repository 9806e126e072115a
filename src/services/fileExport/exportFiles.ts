import { ACTIVITY_COLUMNS, CONTACT_COLUMNS, DEAL_COLUMNS } from '@/domain/fileExport/csvColumns';
import { type CsvColumns, formatCsvHeader, formatCsvRows } from '@/domain/fileExport/csvFormat';
import { formatVcard } from '@/domain/fileExport/vcardFormat';
import type { DecimalSeparator } from '@/domain/money/parseAmount';
import { getCurrentDate, type WorkspaceStore } from '@/services/database/workspaceStore';
import type { SharedFile } from '@/services/device/files';
import {
  type ExportRowReader,
  readActivityRows,
  readContactRows,
  readDealRows,
} from './exportRows';

export type ExportKind = 'contactsCsv' | 'contactsVcard' | 'dealsCsv' | 'activitiesCsv';

export function buildExportFile(
  store: WorkspaceStore,
  kind: ExportKind,
  decimalSeparator: DecimalSeparator,
): SharedFile {
  const date = getCurrentDate(store);

  function buildCsvFile<Row>(
    subject: string,
    columns: CsvColumns<Row>,
    readRows: ExportRowReader<Row>,
  ): SharedFile {
    return {
      name: `pinroute-${subject}-${date}.csv`,
      mimeType: 'text/csv',
      async writeContent(appendText) {
        appendText(formatCsvHeader(columns, decimalSeparator));
        await readRows(store, (rows) => appendText(formatCsvRows(columns, rows, decimalSeparator)));
      },
    };
  }

  switch (kind) {
    case 'contactsCsv':
      return buildCsvFile('contacts', CONTACT_COLUMNS, readContactRows);
    case 'dealsCsv':
      return buildCsvFile('deals', DEAL_COLUMNS, readDealRows);
    case 'activitiesCsv':
      return buildCsvFile('activities', ACTIVITY_COLUMNS, readActivityRows);
    case 'contactsVcard':
      return {
        name: `pinroute-contacts-${date}.vcf`,
        mimeType: 'text/vcard',
        writeContent: (appendText) =>
          readContactRows(store, (rows) => appendText(rows.map(formatVcard).join(''))),
      };
  }
}
