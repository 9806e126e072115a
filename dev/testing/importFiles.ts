import type { ImportChoices, ImportPreview } from '@/domain/fileImport/importPreview';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { buildImportPreview } from '@/services/fileImport/buildImportPreview';
import { loadImportContext } from '@/services/fileImport/importContext';
import { readImportSource } from '@/services/fileImport/readImportSource';
import { startImport, storeImportRows } from '@/services/fileImport/runImport';
import { createPickedFile } from '../fakes/blobFile';

const FILE_NAME = 'customers.csv';

export async function previewFile(
  store: WorkspaceStore,
  content: BlobPart,
  choices: ImportChoices = {},
): Promise<ImportPreview> {
  const source = await readImportSource(
    createPickedFile(FILE_NAME, new Blob([content])),
    choices.encoding,
  );
  return buildImportPreview(source, choices, await loadImportContext(store, 'EUR'));
}

/** Reads and stores `content`, and returns the run's id. */
export async function importFile(
  store: WorkspaceStore,
  content: BlobPart,
  choices: ImportChoices = {},
): Promise<string> {
  const preview = await previewFile(store, content, choices);
  const runId = await startImport(store, { fileName: FILE_NAME, preview });
  await storeImportRows(store, runId, preview);
  return runId;
}
