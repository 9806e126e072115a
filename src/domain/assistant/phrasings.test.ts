import { mapValues, uniq } from 'es-toolkit';
import { LANGUAGES } from '@/domain/languages';
import { indexRecordsFile } from '@dev/cli/assistantRecords';
import { formatResultValue, readPhrasings } from '@dev/testing/assistantPhrasings';
import { buildTestRecords, parseTestCommand } from '@dev/testing/assistantWorkspace';
import { INTENTS } from './command';
import { listExamples } from './examples';

describe.each(LANGUAGES)('%s', (language) => {
  const phrasings = readPhrasings(`${__dirname}/phrasings/${language}.txt`);
  const examples = listExamples(language, indexRecordsFile(buildTestRecords(language)));

  it('has a phrasing for every intent', () => {
    const intents = uniq(phrasings.map(({ expected }) => expected.intent));

    expect(intents.sort()).toEqual([...INTENTS, 'unknown'].sort());
  });

  it.each(phrasings)('parses $text', ({ text, expected }) => {
    const result = parseTestCommand(text, language);

    expect(mapValues(expected, (_value, field) => formatResultValue(result[field]))).toEqual(
      expected,
    );
  });

  it.each(examples)('parses the example $text without a question', ({ intent, text }) => {
    const { intent: parsedIntent, missing } = parseTestCommand(text, language);

    expect({ intent: parsedIntent, missing }).toEqual({ intent });
  });

  it('parses English', () => {
    expect(parseTestCommand('move the Acme deal to Negotiation', language)).toMatchObject({
      intent: 'moveDeal',
      dealId: 'fleet',
      stageId: 'negotiation',
    });
  });
});
