import { previewFile } from '@dev/testing/importFiles';
import { createTestStore } from '@dev/testing/testStore';

const buildCard = (...lines: string[]) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
const previewCards = async (...cards: string[]) =>
  previewFile(await createTestStore(), cards.join(''));
const readCard = async (...lines: string[]) =>
  (await previewCards(buildCard(...lines))).contacts[0];

test('decodes a quoted-printable address', async () => {
  const contact = await readCard(
    'VERSION:2.1',
    'N:Okoro',
    'ADR;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:;;M=C3=BChlweg 3;K=C3=B6ln;;50667;',
  );
  expect(contact?.address).toMatchObject({ line1: 'Mühlweg 3', city: 'Köln', postalCode: '50667' });
});

test.each([
  ['a soft line break inside a character', 'N;ENCODING=QUOTED-PRINTABLE:M=C3=\r\n=BCller'],
  ['its own character set', 'N;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:M=FCller'],
  ['encoded color codes', 'N;QUOTED-PRINTABLE:=1B[31mM=C3=BCller=1B[0m'],
  ['a folded line', 'N:Mül\r\n ler'],
  ['a group and lower case', 'item1.n;language=de:Müller'],
])('reads a property with %s', async (_description, line) => {
  expect(await readCard(line)).toHaveProperty('lastName', 'Müller');
});

test('reads a card that has only a last name, and its neighbors', async () => {
  const { contacts } = await previewCards(
    buildCard('FN:Dana Reyes'),
    buildCard('N:Okoro'),
    buildCard('N:Mensah;Kofi;;;'),
  );
  expect(contacts.map(({ lastName }) => lastName)).toEqual(['Reyes', 'Okoro', 'Mensah']);
});

test.each(['FN:', 'FN:Harbor Tools'])('reads a company card with %s', async (line) => {
  expect(await readCard('N:;;;;', line, 'ORG:Harbor Tools')).toMatchObject({
    firstName: '',
    lastName: '',
    company: 'Harbor Tools',
  });
});

test('unescapes the company and omits its department', async () => {
  expect(await readCard(String.raw`ORG:Salt\; Pepper\, Inc.;Sales`)).toHaveProperty(
    'company',
    'Salt; Pepper, Inc.',
  );
});

test('reads the URI values of version 4.0', async () => {
  const contact = await readCard(
    'VERSION:4.0',
    'N:Okoro',
    'TEL;VALUE=uri;TYPE="work,voice":tel:+1-415-555-0142',
    'GEO:geo:37.79,-122.39',
  );
  expect(contact).toMatchObject({
    phones: ['+1-415-555-0142'],
    coordinates: { lat: 37.79, lng: -122.39 },
  });
});

test('takes the preferred address', async () => {
  const contact = await readCard(
    'N:Okoro',
    'ADR;HOME:;;5 Elm St;Berkeley',
    'ADR;PREF=1;LABEL="Attn: Sales":;;1 Market St;Oakland',
  );
  expect(contact?.address).toMatchObject({ line1: '1 Market St', city: 'Oakland' });
});

test('ignores the nested card of an assistant', async () => {
  const { contacts } = await previewCards(
    buildCard('N:Okoro', 'AGENT:', buildCard('N:Mensah', 'TEL:555 0199'), 'TEL:555 0142'),
  );
  expect(contacts).toMatchObject([{ lastName: 'Okoro', phones: ['555 0142'] }]);
});

test('reports a card that is cut off and reads the next one', async () => {
  expect(await previewCards('BEGIN:VCARD\r\nN:Rey\r\n', buildCard('N:Okoro'))).toMatchObject({
    contacts: [{ lastName: 'Okoro' }],
    issues: [{ rowNumber: 1, code: 'incompleteCard' }],
  });
});
