import fc from 'fast-check';
import { LANGUAGES } from '@/domain/languages';
import { buildTestRecords, parseTestCommand } from '@dev/testing/assistantWorkspace';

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

it.each([
  ['en', 'meeting with Dana tomorrow at 3', 15, 0],
  ['fr', 'réunion avec Dana demain à 14h30', 14, 30],
  ['de', 'Termin mit Dana morgen um 9 Uhr', 9, 0],
  ['pt', 'reunião com Dana amanhã às 15h', 15, 0],
  ['zh', '明天下午三点半和王伟开会', 15, 30],
  ['ko', '내일 오후 3시 김민준 미팅', 15, 0],
  ['ja', '明日の午後3時に田中さんと会議', 15, 0],
] as const)('reads the time of day in %s', (language, text, hour, minute) => {
  expect(parseTestCommand(text, language).at).toBe(
    new Date(2027, 0, 13, hour, minute).toISOString(),
  );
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
