import fc from 'fast-check';
import { buildManualPosition } from '@/domain/contacts/position';
import { toLocalDate } from '@/domain/dates';
import { DECIMAL_SEPARATORS } from '@/domain/fileImport/values/moneyText';
import { fromCents } from '@/domain/money/cents';
import type { DecimalSeparator } from '@/domain/money/parseAmount';
import { listActiveRecords } from '@/services/database/recordReads';
import { listStages } from '@/services/database/repositories/stages';
import { findOrCreateTag, listTags } from '@/services/database/repositories/tags';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { writeBlob } from '@dev/fakes/blobFile';
import { importFile } from '@dev/testing/importFiles';
import { addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { buildExportFile, type ExportKind } from './exportFiles';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 150 };

const textArbitrary = fc
  .string({
    unit: fc.constantFrom(...'abnÖ王김😀 01,;:|"\'\\=+-@<(.'),
    minLength: 1,
    maxLength: 12,
  })
  .map((text) => text.trim())
  .filter(Boolean);
const separatorArbitrary = fc.constantFrom(...DECIMAL_SEPARATORS);
const dateArbitrary = fc.date({
  min: new Date(2000, 0),
  max: new Date(2040, 0),
  noInvalidDate: true,
});
const degreesArbitrary = fc
  .integer({ min: -90e6, max: 90e6 })
  .filter(Boolean)
  .map((microdegrees) => microdegrees / 1e6);

const contactArbitrary = fc.record({
  firstName: fc.oneof(textArbitrary, fc.constant('')),
  lastName: textArbitrary,
  company: fc.option(textArbitrary),
  phones: fc.subarray(['+49 30 5550123', '030/5550124', '(415) 555-0142,,12']),
  emails: fc.uniqueArray(fc.emailAddress(), { maxLength: 3 }),
  address: fc.option(
    fc.record({
      line1: fc.oneof(textArbitrary, fc.constant('')),
      line2: fc.option(textArbitrary),
      city: fc.oneof(textArbitrary, fc.constant('')),
      postalCode: fc.constantFrom('', '01067', 'SW1A 2AA'),
      region: textArbitrary,
      countryCode: fc.constantFrom('', 'DE', 'NA', 'US'),
    }),
  ),
});

const dealArbitrary = fc.record({
  title: textArbitrary,
  value: fc
    .oneof(fc.nat(1_000_000), fc.integer({ min: 0, max: 99_999_999_999_999 }))
    .map(fromCents),
  currency: fc.constantFrom('EUR', 'USD', 'JPY'),
  expectedClose: fc.option(dateArbitrary.map(toLocalDate)),
});

const outcomeArbitrary = fc.oneof(
  fc.nat(100).map((probability) => ({ status: 'open' as const, probability })),
  dateArbitrary.map((date) => ({
    status: 'won' as const,
    probability: 100,
    closedAt: date.toISOString(),
  })),
  textArbitrary.map((lostReason) => ({ status: 'lost' as const, probability: 0, lostReason })),
);

async function importIntoNewStore(
  source: WorkspaceStore,
  kind: ExportKind,
  separator: DecimalSeparator,
) {
  const target = await createTestStore(source.database);
  await importFile(target, await writeBlob(buildExportFile(source, kind, separator)));
  return target;
}

test.each(['contactsCsv', 'contactsVcard'] as const)(
  'a contact is the same after a %s export and an import',
  async (kind) => {
    const coordinatesArbitrary = fc.record({ lat: degreesArbitrary, lng: degreesArbitrary });
    const tagNamesArbitrary = fc.uniqueArray(textArbitrary, { maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(
        contactArbitrary,
        coordinatesArbitrary,
        tagNamesArbitrary,
        separatorArbitrary,
        async (details, coordinates, tagNames, separator) => {
          const source = await createTestStore();
          const tags = await Promise.all(tagNames.map((name) => findOrCreateTag(source, name)));
          await addContact(source, {
            ...details,
            ...buildManualPosition(details.address, coordinates),
            tagIds: tags.map(({ id }) => id),
          });

          const target = await importIntoNewStore(source, kind, separator);

          expect(await listActiveRecords(target, 'contact')).toMatchObject([
            { ...details, ...coordinates },
          ]);
          expect(new Set((await listTags(target)).map(({ name }) => name))).toEqual(
            new Set(tagNames),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

test.each([6, null])(
  'the visit interval %s survives a CSV export and an import',
  async (visitIntervalWeeks) => {
    const source = await createTestStore();
    await addContact(source, { visitIntervalWeeks });

    const target = await importIntoNewStore(source, 'contactsCsv', '.');

    expect(await listActiveRecords(target, 'contact')).toMatchObject([{ visitIntervalWeeks }]);
  },
);

test('a deal is the same after an export and an import', async () => {
  await fc.assert(
    fc.asyncProperty(
      dealArbitrary,
      outcomeArbitrary,
      fc.nat(4),
      separatorArbitrary,
      async (deal, outcome, stageIndex, separator) => {
        const source = await createTestStore();
        await addDeal(source, {
          ...deal,
          ...outcome,
          stageId: (await listStages(source))[stageIndex]!.id,
        });

        const target = await importIntoNewStore(source, 'dealsCsv', separator);

        const stageId = (await listStages(target))[stageIndex]!.id;
        expect(await listActiveRecords(target, 'deal')).toMatchObject([
          { ...deal, ...outcome, stageId },
        ]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each(DECIMAL_SEPARATORS)(
  '1.234,56 stays 1234.56 after an export with "%s" and an import',
  async (separator) => {
    const source = await createTestStore();
    await importFile(source, 'Titel;Wert;Firma\nRollout;1.234,56;Acme');
    const target = await importIntoNewStore(source, 'dealsCsv', separator);
    expect(await listActiveRecords(target, 'deal')).toMatchObject([{ value: 1234.56 }]);
  },
);
