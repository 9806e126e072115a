import type { ImportChoices } from '@/domain/fileImport/importPreview';
import { listStages } from '@/services/database/repositories/stages';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { previewFile } from '@dev/testing/importFiles';
import { addContact, createTestStore } from '@dev/testing/testStore';

let store: WorkspaceStore;
beforeEach(async () => {
  store = await createTestStore();
});

/** Previews one deal for each of `cells`, which fill the column `header`. */
function previewColumn(
  header: string,
  cells: string[],
  choices: ImportChoices = {},
  delimiter = ';',
) {
  const rows = [
    ['Deal', 'Company', header],
    ...cells.map((cell) => ['Rollout', 'Acme', `"${cell}"`]),
  ];
  return previewFile(store, rows.map((row) => row.join(delimiter)).join('\n'), {
    recordType: 'deal',
    ...choices,
  });
}

describe('value', () => {
  test.each([
    ['1.234,56', 1234.56, 'EUR'],
    ['1,234.56', 1234.56, 'EUR'],
    ['1 234,56 €', 1234.56, 'EUR'],
    ["CHF 1'234.-", 1234, 'CHF'],
    ['$1,234.56', 1234.56, 'USD'],
    ['R$ 1.234,56', 1234.56, 'BRL'],
    ['1,200,000円', 1_200_000, 'JPY'],
    ['1234.5678', 1234.57, 'EUR'],
    ['1.2E+06', 1_200_000, 'EUR'],
    ['', 0, 'EUR'],
  ])('reads %j', async (cell, value, currency) => {
    expect((await previewColumn('Value', [cell])).deals).toMatchObject([{ value, currency }]);
  });

  test.each(['-5', '(5)', '12k', 'about 5', '1,2,3', '1000000000000'])(
    'rejects %s',
    async (cell) => {
      expect((await previewColumn('Value', [cell])).issues).toEqual([
        { rowNumber: 2, code: 'invalidAmount', value: cell },
      ]);
    },
  );

  test.each(['n/a', '#N/A', 'NULL', '-'])('imports %s as 0 with a warning', async (cell) => {
    expect(await previewColumn('Value', [cell])).toMatchObject({
      deals: [{ value: 0, currency: 'EUR' }],
      issues: [{ rowNumber: 2, code: 'missingAmount', value: cell }],
    });
  });

  test('reads 1.234 as thousands in a file with semicolons', async () => {
    expect((await previewColumn('Value', ['1.234'])).deals).toMatchObject([{ value: 1234 }]);
  });

  test('reports 1.234 as ambiguous in a file with commas', async () => {
    expect((await previewColumn('Value', ['1.234'], {}, ',')).issues).toMatchObject([
      { code: 'ambiguousAmount' },
    ]);
  });

  test('infers the decimal separator from another row', async () => {
    expect((await previewColumn('Value', ['1.234', '9,50'], {}, ',')).deals).toMatchObject([
      { value: 1234 },
      { value: 9.5 },
    ]);
  });

  test('applies the chosen decimal separator', async () => {
    expect(
      (await previewColumn('Value', ['1.234'], { decimalSeparator: ',' }, ',')).deals,
    ).toMatchObject([{ value: 1234 }]);
  });

  test('takes the currency from the header', async () => {
    expect((await previewColumn('Amount (GBP)', ['5'])).deals).toMatchObject([{ currency: 'GBP' }]);
  });
});

describe('expected close', () => {
  test('reports a date that is valid in both orders', async () => {
    expect((await previewColumn('Close date', ['01/03/2027'])).issues).toMatchObject([
      { code: 'ambiguousDate' },
    ]);
  });

  test('infers the order from another row', async () => {
    const { deals } = await previewColumn('Close date', ['01/03/2027', '25/03/2027']);
    expect(deals[0]?.expectedClose).toBe('2027-03-01');
  });

  test('infers no order from rows that disagree', async () => {
    const { issues } = await previewColumn('Close date', [
      '01/03/2027',
      '25/03/2027',
      '03/25/2027',
    ]);
    expect(issues).toMatchObject([{ rowNumber: 2, code: 'ambiguousDate' }]);
  });

  test('applies the chosen order', async () => {
    const { deals } = await previewColumn('Close date', ['01/03/2027'], {
      dateOrder: 'monthFirst',
    });
    expect(deals[0]?.expectedClose).toBe('2027-01-03');
  });
});

describe('stage', () => {
  test.each([
    ['PROPOSAL', 'Proposal'],
    ['Negotiation/Review', 'Negotiation'],
    ['First coffee', 'Lead'],
  ])('maps %s to %s', async (cell, stageName) => {
    const stage = (await listStages(store)).find(({ name }) => name === stageName);
    expect((await previewColumn('Stage', [cell])).deals).toMatchObject([
      { stageId: stage?.id, probability: stage?.defaultProbability, status: 'open' },
    ]);
  });

  test('reads closed stages as won and lost', async () => {
    expect((await previewColumn('Stage', ['Closed Won', 'Verloren'])).deals).toMatchObject([
      { status: 'won', probability: 100 },
      { status: 'lost', probability: 0 },
    ]);
  });

  test('applies the chosen target', async () => {
    expect(
      (await previewColumn('Stage', ['Signed'], { stageTargets: [['Signed', 'won']] })).deals,
    ).toMatchObject([{ status: 'won' }]);
  });
});

test.each(['40', '40 %', '40.0', '0,4'])('reads the probability %s', async (cell) => {
  expect((await previewColumn('Probability', [cell])).deals).toMatchObject([{ probability: 40 }]);
});

test.each([
  ['Probability', '140', 'invalidProbability'],
  ['Currency', 'Doubloons', 'invalidCurrency'],
  ['Close date', '2027-02-30', 'invalidDate'],
])('skips a row whose %s is %s', async (header, cell, code) => {
  expect(await previewColumn(header, [cell])).toMatchObject({
    deals: [],
    issues: [{ code, value: cell }],
  });
});

describe('contact', () => {
  test('is asked for when the row names none', async () => {
    expect((await previewFile(store, 'Deal,Value\nRollout,5')).issues).toMatchObject([
      { code: 'contactRequired' },
    ]);
  });

  test.each([
    ['Email', 'DANA@acme.example'],
    ['Account name', 'acme logistics'],
  ])('is found by its %s alone', async (header, cell) => {
    const { id } = await addContact(store, {
      company: 'Acme Logistics',
      emails: ['dana@acme.example'],
    });
    expect(
      (await previewFile(store, `Deal,Value,${header}\nRollout,5,${cell}`)).deals,
    ).toMatchObject([{ contactId: id }]);
  });

  test('is read from a name with an e-mail address in parentheses', async () => {
    const { deals } = await previewColumn('Associated Contact', ['Dana Reyes (dana@acme.example)']);
    expect(deals[0]?.contact).toMatchObject({ lastName: 'Reyes', emails: ['dana@acme.example'] });
  });
});
