import { chunk, zip } from 'es-toolkit';
import type { ContactDetails } from '@/domain/contacts/contact';
import { getPositionChanges } from '@/domain/contacts/position';
import {
  type DeviceLink,
  type LinkedField,
  listPendingFields,
  refreshFromDevice,
} from '@/domain/deviceContacts/deviceLink';
import type { ImportCandidate } from '@/domain/deviceContacts/importCandidates';
import { fillEmptyFields } from '@/domain/duplicates/fillEmptyFields';
import { createRecords, updateRecords } from '../database/recordWrites';
import { ROWS_PER_STATEMENT } from '../database/replaceRows';
import { buildContactFields } from '../database/repositories/contacts';
import { saveDeviceLinks } from '../database/repositories/deviceLinks';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import { type ImportSource, type ImportTarget, listImportTargets } from './importTargets';

export interface DeviceImportRequest {
  candidates: ImportCandidate[];
  appMasterFields: LinkedField[];
  /** Receives the completed share of the import, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Counts each imported device contact once. */
export interface DeviceImportSummary {
  createdCount: number;
  matchedCount: number;
  refreshedCount: number;
  unchangedCount: number;
}

interface ImportRun {
  appMasterFields: LinkedField[];
  startedAt: number;
  summary: DeviceImportSummary;
}

/** Stores each batch of contacts with its links, so repeating a failed import adds no duplicates. */
export async function importDeviceContacts(
  store: WorkspaceStore,
  { candidates, appMasterFields, onProgress }: DeviceImportRequest,
): Promise<DeviceImportSummary> {
  const summary = { createdCount: 0, matchedCount: 0, refreshedCount: 0, unchangedCount: 0 };
  const run: ImportRun = { appMasterFields, startedAt: store.getDeviceTime(), summary };
  const batches = chunk(await listImportTargets(store, candidates), ROWS_PER_STATEMENT);
  for (const [batchIndex, targets] of batches.entries()) {
    await runTransaction(store, async (transaction) => {
      await saveDeviceLinks(transaction, [
        ...(await createNewContacts(transaction, targets, run)),
        ...(await updateExistingContacts(transaction, targets, run)),
      ]);
    });
    onProgress?.((batchIndex + 1) / batches.length);
  }
  return summary;
}

async function createNewContacts(
  store: WorkspaceStore,
  targets: ImportTarget[],
  run: ImportRun,
): Promise<DeviceLink[]> {
  const newTargets = targets.filter((target) => target.contactId === null);
  const fieldsList = newTargets.map(({ sources }) =>
    buildContactFields(store, sources.map((source) => source.details).reduce(fillEmptyFields)),
  );
  const contacts = await createRecords(store, 'contact', fieldsList);
  const links = zip(contacts, newTargets).flatMap(([contact, { sources }]) =>
    sources.map((source) => buildNewLink(contact.id, source, run)),
  );
  run.summary.createdCount += contacts.length;
  run.summary.matchedCount += links.length - contacts.length;
  return links;
}

async function updateExistingContacts(
  store: WorkspaceStore,
  targets: ImportTarget[],
  run: ImportRun,
): Promise<DeviceLink[]> {
  const sourcesById = new Map(targets.map(({ contactId, sources }) => [contactId, sources]));
  const contactIds = [...sourcesById.keys()].filter((id) => id !== null);
  const links: DeviceLink[] = [];
  await updateRecords(store, 'contact', contactIds, (contact) => {
    let details: ContactDetails = contact;
    for (const source of sourcesById.get(contact.id) ?? []) {
      const result = applySource(contact.id, details, source, run);
      run.summary[result.counter] += 1;
      links.push(result.link);
      details = result.details;
    }
    return { ...details, ...getPositionChanges(contact, details.address) };
  });
  return links;
}

function applySource(
  contactId: string,
  contact: ContactDetails,
  source: ImportSource,
  run: ImportRun,
): { details: ContactDetails; link: DeviceLink; counter: keyof DeviceImportSummary } {
  if (!source.link) {
    const details = fillEmptyFields(contact, source.details);
    return { details, link: buildNewLink(contactId, source, run), counter: 'matchedCount' };
  }
  const link = { ...source.link, appMasterFields: run.appMasterFields };
  const { details, snapshot } = refreshFromDevice(contact, link, source.details);
  const isChanged = listPendingFields(details, contact).length > 0;
  const counter = isChanged ? 'refreshedCount' : 'unchangedCount';
  return { details, link: { ...link, snapshot }, counter };
}

function buildNewLink(contactId: string, source: ImportSource, run: ImportRun): DeviceLink {
  return {
    deviceContactId: source.deviceContactId,
    contactId,
    appMasterFields: run.appMasterFields,
    snapshot: source.details,
    linkedAt: run.startedAt,
  };
}
