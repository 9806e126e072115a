import { chunk, delay } from 'es-toolkit';
import {
  countRecords,
  countSkippedRows,
  type ImportPreview,
} from '@/domain/fileImport/importPreview';
import { countOutcomes, type RowOutcome } from '@/domain/fileImport/importRun';
import { addImportCounts, createImportRun } from '@/services/database/repositories/importRuns';
import { runTransaction, type WorkspaceStore } from '@/services/database/workspaceStore';
import { createContactImporter } from './contactImporter';
import { createDealImporter } from './dealImporter';
import { createTagImporter } from './tagImporter';

export const IMPORT_BATCH_SIZE = 500;

export interface ImportRequest {
  fileName: string;
  preview: ImportPreview;
}

/** Records that an import has started, and returns the id to pass to `storeImportRows`. */
export function startImport(
  store: WorkspaceStore,
  { fileName, preview }: ImportRequest,
): Promise<string> {
  const { recordType, issues } = preview;
  return createImportRun(store, {
    fileName,
    recordType,
    issues,
    recordCount: countRecords(preview),
    skippedCount: countSkippedRows(preview),
  });
}

export async function storeImportRows(
  store: WorkspaceStore,
  runId: string,
  preview: ImportPreview,
): Promise<void> {
  const tagImporter = await createTagImporter(store, runId);
  if (preview.recordType === 'deal') {
    await storeBatches(
      store,
      runId,
      preview.deals,
      await createDealImporter(store, runId, tagImporter),
    );
    return;
  }
  const importContacts = await createContactImporter(store, runId, tagImporter);
  await storeBatches(store, runId, preview.contacts, async (transaction, rows) =>
    (await importContacts(transaction, rows)).map(({ outcome }) => outcome),
  );
}

/** A batch commits with its undo log and its counts, so the run is consistent wherever it stops. */
async function storeBatches<Row>(
  store: WorkspaceStore,
  runId: string,
  rows: Row[],
  importBatch: (transaction: WorkspaceStore, batch: Row[]) => Promise<RowOutcome[]>,
): Promise<void> {
  for (const batch of chunk(rows, IMPORT_BATCH_SIZE)) {
    await runTransaction(store, async (transaction) => {
      await addImportCounts(
        transaction,
        runId,
        countOutcomes(await importBatch(transaction, batch)),
      );
    });
    await delay(0);
  }
}
