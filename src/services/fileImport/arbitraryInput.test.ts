import fc from 'fast-check';
import { buildContactFormSchema, toContactFormValues } from '@/domain/contacts/contactForm';
import { ImportFileError } from '@/domain/fileImport/importIssues';
import { ENCODINGS, type ImportPreview } from '@/domain/fileImport/importPreview';
import { createTranslator } from '@/i18n/translator';
import { previewFile } from '@dev/testing/importFiles';
import { createTestStore } from '@dev/testing/testStore';

const FILE_STARTS = [
  '',
  'Name,Address,Email,Phone,Tags,Coordinates\n',
  'Deal,Company,Value,Close date,Probability,Stage\nRollout,Acme,',
  'BEGIN:VCARD\nN:Okoro\n',
];
const SYNTAX_TOKENS = [
  ...',,,;;"\n\n\r\0\\=:@./- 0129aÖ',
  '2027',
  '=C3',
  'x'.repeat(150),
  '\nEND:VCARD\n',
  '\nADR;QUOTED-PRINTABLE;CHARSET=',
  '\nEMAIL:',
];

const bytesArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 300, size: 'max' }),
  fc
    .array(fc.constantFrom(...SYNTAX_TOKENS), { maxLength: 60, size: 'max' })
    .map((tokens) => Buffer.from(tokens.join(''))),
);

const SAMPLES = fc.sample(fc.tuple(bytesArbitrary, fc.constantFrom(...ENCODINGS)), {
  seed: 20270108,
  numRuns: 500,
});

/** Omits the files that are refused, and rethrows any other error. */
async function previewSamples(start: string): Promise<ImportPreview[]> {
  const store = await createTestStore();
  const previews = [];
  for (const [bytes, encoding] of SAMPLES) {
    try {
      previews.push(
        await previewFile(store, Buffer.concat([Buffer.from(start), bytes]), { encoding }),
      );
    } catch (error) {
      if (!(error instanceof ImportFileError)) {
        throw error;
      }
    }
  }
  return previews;
}

describe('arbitrary bytes', () => {
  let contacts: ImportPreview['contacts'];
  let deals: ImportPreview['deals'];

  beforeAll(async () => {
    const previews = (await Promise.all(FILE_STARTS.map(previewSamples))).flat();
    contacts = previews.flatMap((preview) => preview.contacts);
    deals = previews.flatMap((preview) => preview.deals);
  });

  test('give only contacts that the contact form accepts', () => {
    const schema = buildContactFormSchema(createTranslator('en'));

    expect(
      contacts.filter((contact) => !schema.isValidSync(toContactFormValues(contact, ''))),
    ).toEqual([]);
  });

  test('give only deals whose numbers are in range', () => {
    expect(
      deals.filter(
        ({ value, probability }) => !(Number.isFinite(value) && value >= 0 && probability <= 100),
      ),
    ).toEqual([]);
  });

  test('give no NUL character', () => {
    expect(JSON.stringify([contacts, deals])).not.toContain('\\u0000');
  });
});
