import { openAsBlob, statSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { omit, partition } from 'es-toolkit';
import { formatContactName } from '@/domain/contacts/names';
import { ImportFileError, isWarning } from '@/domain/fileImport/importIssues';
import type { ImportChoices, ImportContext } from '@/domain/fileImport/importPreview';
import type { ImportedContact } from '@/domain/fileImport/records/readContact';
import type { ImportedDeal } from '@/domain/fileImport/records/readDeal';
import { DATE_ORDERS } from '@/domain/fileImport/values/dateText';
import { DECIMAL_SEPARATORS } from '@/domain/fileImport/values/moneyText';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import { translateFileError, translateRowIssue } from '@/i18n/importMessages';
import { createTranslator } from '@/i18n/translator';
import { buildImportPreview } from '@/services/fileImport/buildImportPreview';
import { readImportSource } from '@/services/fileImport/readImportSource';
import { createPickedFile } from '../fakes/blobFile';
import { resolveArgumentPath } from './argumentPath';

const USAGE =
  'usage: npm run parse:import-file -- FILE [--encoding NAME] [--date-order dayFirst|monthFirst] [--decimal-separator .|,]';

/** Replaces the user's answer in the preview, so deals that name no contact are printed too. */
const FALLBACK_CONTACT_ID = 'fallback';

const t = createTranslator('en');

/** A new workspace, with each stage's name as its id. */
const CONTEXT: ImportContext = {
  stages: buildDefaultStages((key) => t(`common.defaultStages.${key}`)).map((stage) => ({
    ...stage,
    id: stage.name,
  })),
  currency: 'USD',
  contactIdsByEmail: new Map(),
  contactIdsByCompany: new Map(),
};

function parseArguments(): { path: string; choices: ImportChoices } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string' },
      'date-order': { type: 'string' },
      'decimal-separator': { type: 'string' },
    },
  });
  const [file] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  const decimalSeparator = DECIMAL_SEPARATORS.find(
    (separator) => separator === values['decimal-separator'],
  );
  if (
    !file ||
    positionals.length > 1 ||
    dateOrder !== values['date-order'] ||
    decimalSeparator !== values['decimal-separator']
  ) {
    throw new Error(USAGE);
  }
  const path = resolveArgumentPath(file);
  if (!statSync(path).isFile()) {
    throw new Error(`FILE must be a regular file, got ${path}`);
  }
  return { path, choices: { encoding: values.encoding, dateOrder, decimalSeparator } };
}

function serializeContact({ coordinates, tagNames, ...details }: ImportedContact): object {
  return { ...details, lat: null, lng: null, ...coordinates, tags: tagNames };
}

function serializeDeal({ stageId, tagNames, contact, ...fields }: ImportedDeal): object {
  return {
    ...omit(fields, ['contactId']),
    stage: stageId,
    tags: tagNames,
    contact: formatContactName(contact) ? serializeContact(contact) : null,
  };
}

function printResult(result: Record<'contacts' | 'deals' | 'errors', object[]>): void {
  console.log(JSON.stringify(result, null, 2));
}

async function main(): Promise<void> {
  const { path, choices } = parseArguments();
  const source = await readImportSource(
    createPickedFile(basename(path), await openAsBlob(path)),
    choices.encoding,
  );
  const { contacts, deals, issues } = await buildImportPreview(
    source,
    { ...choices, fallbackContactId: FALLBACK_CONTACT_ID },
    CONTEXT,
  );
  const [warnings, errors] = partition(issues, isWarning);
  for (const warning of warnings) {
    console.warn(`warning: row ${warning.rowNumber}: ${translateRowIssue(t, warning)}`);
  }
  printResult({
    contacts: contacts.map(serializeContact),
    deals: deals.map(serializeDeal),
    errors: errors.map((issue) => ({
      row: issue.rowNumber,
      code: issue.code,
      message: translateRowIssue(t, issue),
    })),
  });
}

main().catch((error: Error) => {
  if (error instanceof ImportFileError) {
    const { code } = error;
    printResult({
      contacts: [],
      deals: [],
      errors: [{ row: null, code, message: translateFileError(t, code) }],
    });
  } else {
    console.error(error.message);
  }
  process.exitCode = 1;
});
