import fc from 'fast-check';
import { LANGUAGES } from '@/domain/languages';
import { buildTestRecords, parseTestCommand } from '@dev/testing/assistantWorkspace';
import { INTENT_RULES } from './intents/intentRules';

const records = buildTestRecords('en');

it('offers every contact that an ambiguous name fits', () => {
  expect(parseTestCommand('called Tom')).toMatchObject({
    contactId: null,
    candidates: [{ id: 'tomOkafor', name: 'Tom Okafor' }, { id: 'tomVogel' }],
  });
});

it('offers the only Dana for another family name, without selecting her', () => {
  expect(parseTestCommand('called Dana Smith')).toMatchObject({
    contactId: null,
    candidates: [{ id: 'dana' }],
  });
});

it('asks when only one of two people with the name has a deal', () => {
  const deals = [{ id: 'lenses', contactId: 'tomVogel', title: 'Lenses' }];

  expect(parseTestCommand("Tom's deal is won", 'en', { ...records, deals })).toMatchObject({
    dealId: null,
    candidates: [{ id: 'lenses' }],
  });
});

it('narrows an ambiguous name by the company', () => {
  expect(parseTestCommand('called Tom at Spree Cargo')).toMatchObject({ contactId: 'tomOkafor' });
});

it('does not read a similar first name as a typo', () => {
  const contacts = [{ id: 'maria', firstName: 'Maria', lastName: 'Rossi' }];

  expect(parseTestCommand('called Mario', 'en', { contacts })).toMatchObject({ contactId: null });
});

it('ignores the deals of a deleted contact', () => {
  const contacts = records.contacts.map((contact) => ({ ...contact, deleted: true }));

  expect(
    parseTestCommand('Fleet tracking deal is won', 'en', { ...records, contacts }),
  ).toMatchObject({ dealId: null });
});

it("selects a contact's open deal over the closed ones", () => {
  const deals = [
    ...records.deals,
    { id: 'pilot', contactId: 'dana', title: 'Pilot', status: 'won' as const },
  ];

  expect(parseTestCommand('move Acme to Closing', 'en', { ...records, deals })).toMatchObject({
    dealId: 'fleet',
  });
});

it('does not substitute an open deal for the closed one that the text names', () => {
  const deals = [
    ...records.deals,
    { id: 'pilot', contactId: 'dana', title: 'Pilot', status: 'lost' as const },
  ];

  expect(parseTestCommand('Acme pilot is won', 'en', { ...records, deals })).toMatchObject({
    dealId: null,
    candidates: [{ id: 'pilot' }],
  });
});

it.each(['Meeting', 'Follow-up', 'Won', 'Site visit booked', 'Proposal sent', 'New'])(
  'moves a deal to a stage named %s',
  (name) => {
    const stages = [
      { id: 'first', name: 'Lead' },
      { id: 'second', name },
    ];

    expect(
      parseTestCommand(`move the Acme deal to ${name}`, 'en', { ...records, stages }),
    ).toMatchObject({ intent: 'moveDeal', stageId: 'second' });
  },
);

it.each(['Hot lead', 'Do not call', 'Customer', 'New', 'Follow-up'])(
  'adds a tag named %s',
  (name) => {
    const tags = [{ id: 'tag', name }];

    expect(
      parseTestCommand(`add the ${name} tag to Dana`, 'en', { ...records, tags }),
    ).toMatchObject({ intent: 'addTag', contactId: 'dana', tagId: 'tag' });
  },
);

it.each(['Lost Coast Brewing', 'Route 66 Diner', 'Tuesday Morning', "O'Brien & Sons"])(
  'reads the company %s as a name',
  (company) => {
    const contacts = [{ id: 'company', company }];

    expect(parseTestCommand(`visited ${company} yesterday`, 'en', { contacts })).toMatchObject({
      intent: 'logActivity',
      contactId: 'company',
      date: '2027-01-11',
    });
  },
);

it.each(INTENT_RULES)('reads the example "$example" as $intent', ({ example, intent }) => {
  expect(parseTestCommand(example).intent).toBe(intent);
});

it.each([
  ['en', 'called Dana: ', 'needs 40 m² at ½ price…'],
  ['zh', '给王伟打了电话：', '价格太高，再谈（重要）！'],
] as const)('keeps a note in %s as it was typed', (language, command, note) => {
  expect(parseTestCommand(command + note, language).note).toBe(note);
});

it('removes the characters that the server rejects', () => {
  expect(parseTestCommand('called Dana: pri\0ce\ud800 list').note).toBe('price list');
});

it('folds the character width of a new contact', () => {
  expect(parseTestCommand('新しい連絡先　ﾔﾏﾀﾞ ｼﾞﾛｳ、０３－１２３４－５６７８', 'ja')).toMatchObject(
    {
      lastName: 'ヤマダ',
      phones: ['03-1234-5678'],
    },
  );
});

it('does not read a ZIP+4 code as a phone number', () => {
  expect(parseTestCommand('add contact Jo Ito, 1 Main St, Austin, TX 78701-1234')).toMatchObject({
    address: { postalCode: '78701-1234' },
    phones: [],
  });
});

it('returns an intent for any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.string(),
      fc.constantFrom(...LANGUAGES),
      (prefix, suffix, language) => {
        expect(parseTestCommand(`${prefix} add contact ${suffix}`, language)).toHaveProperty(
          'intent',
        );
      },
    ),
  );
});
