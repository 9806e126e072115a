import fc from 'fast-check';
import { buildContactFormSchema, toContactFormValues } from '@/domain/contacts/contactForm';
import { ImportFileError } from '@/domain/fileImport/importIssues';
import { ENCODINGS } from '@/domain/fileImport/importPreview';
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

test.each(FILE_STARTS)(
  'arbitrary bytes after %j give valid records or a refusal',
  async (start) => {
    const store = await createTestStore();
    const contactSchema = buildContactFormSchema(createTranslator('en'));
    await fc.assert(
      fc.asyncProperty(bytesArbitrary, fc.constantFrom(...ENCODINGS), async (bytes, encoding) => {
        const { contacts, deals } = await previewFile(
          store,
          Buffer.concat([Buffer.from(start), bytes]),
          { encoding },
        ).catch((error) => {
          expect(error).toBeInstanceOf(ImportFileError);
          return { contacts: [], deals: [] };
        });
        expect(
          contacts.filter(
            (contact) => !contactSchema.isValidSync(toContactFormValues(contact, '')),
          ),
        ).toEqual([]);
        expect(
          deals.filter(
            ({ value, probability }) =>
              !(Number.isFinite(value) && value >= 0 && probability <= 100),
          ),
        ).toEqual([]);
        expect(JSON.stringify([contacts, deals])).not.toContain('\\u0000');
      }),
      { seed: 20270108, numRuns: 500 },
    );
  },
);
