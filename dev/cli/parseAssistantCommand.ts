import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { isValid, parseISO } from 'date-fns';
import { parseCommand } from '@/domain/assistant/parseCommand';
import { DEFAULT_LANGUAGE, isSupportedLanguage, LANGUAGES } from '@/domain/languages';
import { resolveArgumentPath } from './argumentPath';
import { indexRecordsFile, type RecordsFile, serializeResult } from './assistantRecords';

const USAGE =
  'usage: npm run parse:assistant-command -- [--language CODE] [--reference-time ISO_TIME] [--currency CODE] --records-file FILE "TEXT"';

function printParseResult(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string', default: DEFAULT_LANGUAGE },
      'reference-time': { type: 'string', default: new Date().toISOString() },
      'records-file': { type: 'string' },
      currency: { type: 'string' },
    },
  });
  const { language, 'records-file': file, 'reference-time': isoTime } = values;
  const referenceTime = parseISO(isoTime);
  if (!file || positionals.length === 0) {
    throw new Error(USAGE);
  }
  if (!isSupportedLanguage(language)) {
    throw new Error(`--language must be one of ${LANGUAGES.join(', ')}, got ${language}`);
  }
  if (!isValid(referenceTime)) {
    throw new Error(`--reference-time must be an ISO 8601 date and time, got ${isoTime}`);
  }
  const records: RecordsFile = JSON.parse(readFileSync(resolveArgumentPath(file), 'utf8'));
  const index = indexRecordsFile(records);
  const currency = values.currency ?? records.deals?.[0]?.currency ?? 'USD';
  const result = parseCommand(positionals.join(' '), {
    index,
    language,
    referenceTime,
    currency,
    userId: 'me',
  });
  console.log(JSON.stringify(serializeResult(result, index), null, 2));
}

try {
  printParseResult();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
