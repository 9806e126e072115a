import { buildTestRecords, parseTestCommand } from '@dev/testing/assistantWorkspace';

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

it.each([
  ['en', 'meeting with Dana tomorrow at 06:00'],
  ['en', 'meeting with Dana tomorrow at 6 a.m.'],
  ['en', 'meeting with Dana tomorrow at 6 in the morning'],
  ['fr', 'réunion avec Dana demain à 6h du matin'],
  ['de', 'Termin mit Dana morgen um 6 Uhr früh'],
  ['it', 'riunione con Dana domani mattina alle 6:00'],
  ['es', 'reunión con Dana mañana a las 6 de la mañana'],
  ['nl', 'afspraak met Dana morgenochtend om 6 uur'],
  ['pt', 'reunião com Dana amanhã às 6h da manhã'],
  ['zh', '明天早上6点和王伟开会'],
  ['ko', '내일 오전 6시 김민준 미팅'],
  ['ja', '明日の午前6時に田中さんと会議'],
] as const)('keeps an early hour in the morning in %s: %s', (language, text) => {
  expect(parseTestCommand(text, language).at).toBe(new Date(2027, 0, 13, 6).toISOString());
});

it.each([
  ['remind me to call Dana on the 31st', '2027-04-12T09:00', { followUpDue: '2027-05-31' }],
  ['called Dana on the 30th', '2027-03-02T09:00', { date: '2027-01-30' }],
])('skips a month without the day in "%s"', (text, referenceTime, expected) => {
  const result = parseTestCommand(text, 'en', buildTestRecords('en'), new Date(referenceTime));

  expect(result).toMatchObject(expected);
});

it('dates a call of December to the previous year in January', () => {
  expect(parseTestCommand('Habe am 28.12. mit Dana telefoniert', 'de').date).toBe('2026-12-28');
});

it('asks for the due date when the given one does not exist', () => {
  expect(parseTestCommand('Erinnere mich am 31.2. an Dana', 'de').missing).toBe('followUpDue');
});
