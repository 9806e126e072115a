import { indexRecordsFile } from '@dev/cli/assistantRecords';
import { buildTestRecords } from '@dev/testing/assistantWorkspace';
import { getExchangeState } from './conversation';
import { parseCommand } from './parseCommand';
import type { Answer } from './questions';

function answerCommand(text: string, ...answers: Answer[]) {
  const index = indexRecordsFile(buildTestRecords('en'));
  const result = parseCommand(text, {
    index,
    language: 'en',
    referenceTime: new Date(),
    currency: 'EUR',
    userId: 'me',
  });
  return getExchangeState({
    result,
    choices: answers.map((answer) => ({ id: '', label: '', answer })),
  });
}

it('proposes nothing while a question is open', () => {
  expect(answerCommand('move the Baumann deal')).toEqual({
    questions: [{ field: 'dealId', candidateIds: ['scanners', 'printers'] }],
    proposal: null,
  });
});

it('asks for the missing value after the record', () => {
  const { questions } = answerCommand('move the Baumann deal', {
    contactId: 'anke',
    dealId: 'printers',
  });

  expect(questions.map(({ field }) => field)).toEqual(['dealId', 'stageId']);
});

it('proposes the command with every answer', () => {
  const { proposal } = answerCommand(
    'move the Baumann deal',
    { contactId: 'anke', dealId: 'printers' },
    { stageId: 'closing' },
  );

  expect(proposal).toMatchObject({ intent: 'moveDeal', dealId: 'printers', stageId: 'closing' });
});

it('adds the selected candidate to the stops of a route', () => {
  const { proposal } = answerCommand('route via Acme and Tom', { contactId: 'tomVogel' });

  expect(proposal).toMatchObject({ contactIds: ['dana', 'tomVogel'] });
});
