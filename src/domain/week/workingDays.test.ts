import { parseLocalDate } from '../dates';
import { DEFAULT_WORKING_WEEK, listWorkingDays } from './workingDays';

const MONDAY = '2027-01-11';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';

test('omits past days and the past hours of today', () => {
  const now = parseLocalDate(THURSDAY, '13:02');

  expect(listWorkingDays(MONDAY, DEFAULT_WORKING_WEEK, now)).toEqual([
    { date: THURSDAY, startTime: '13:05', endTime: '17:00' },
    { date: FRIDAY, startTime: '09:00', endTime: '17:00' },
  ]);
});

test('has no day left after the last working hour', () => {
  expect(listWorkingDays(MONDAY, DEFAULT_WORKING_WEEK, parseLocalDate(FRIDAY, '17:00'))).toEqual(
    [],
  );
});

test('lists only the chosen weekdays', () => {
  const week = { ...DEFAULT_WORKING_WEEK, weekdays: [0, 4] };

  const days = listWorkingDays(MONDAY, week, parseLocalDate(MONDAY));

  expect(days.map((day) => day.date)).toEqual([THURSDAY, '2027-01-17']);
});
