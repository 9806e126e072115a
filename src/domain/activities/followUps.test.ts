import { getDueStatus, listDueDateShortcuts } from './followUps';

test.each([
  ['2026-12-31', 'overdue'],
  ['2027-01-01', 'dueToday'],
  ['2027-01-02', 'upcoming'],
])('on 2027-01-01, a follow-up due on %s is %s', (dueDate, expected) => {
  expect(getDueStatus(dueDate, '2027-01-01')).toBe(expected);
});

test('the shortcuts are one day and seven days ahead', () => {
  expect(listDueDateShortcuts('2027-02-28')).toEqual([
    { name: 'tomorrow', date: '2027-03-01' },
    { name: 'nextWeek', date: '2027-03-07' },
  ]);
});
