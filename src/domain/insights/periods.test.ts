import { getPeriodRange, splitIntoWeeks } from './periods';

test.each([
  ['last7Days', '2027-03-25', '2027-03-31'],
  ['last30Days', '2027-03-02', '2027-03-31'],
  ['last90Days', '2027-01-01', '2027-03-31'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['thisQuarter', '2027-01-01', '2027-03-31'],
  ['lastQuarter', '2026-10-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-03-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
] as const)('on 2027-03-31, %s is %s to %s', (period, firstDate, lastDate) => {
  expect(getPeriodRange(period, '2027-03-31')).toEqual({ firstDate, lastDate });
});

test.each([
  ['Sunday', 0, '2027-01-09', '2027-01-10'],
  ['Monday', 1, '2027-01-10', '2027-01-11'],
] as const)(
  'splits a range into clamped weeks that start on %s',
  (_name, weekStartsOn, weekEnd, weekStart) => {
    const range = { firstDate: '2027-01-06', lastDate: '2027-01-12' };

    expect(splitIntoWeeks(range, weekStartsOn)).toEqual([
      { firstDate: '2027-01-06', lastDate: weekEnd },
      { firstDate: weekStart, lastDate: '2027-01-12' },
    ]);
  },
);
