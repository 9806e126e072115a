import { parseDateText } from './dateText';

test.each([
  '2027-03-01',
  '2027/3/1',
  '20270301',
  '2027-03-01 23:30',
  '2027-03-01T23:30:00-08:00',
  '01.03.2027',
  '1/3/27',
  '1/3/2027 2:30 PM',
  'March 1st, 2027',
  'Mon, 1 Mar 2027',
  '01-Mar-27',
  '1. März 2027',
  '1 de marzo de 2027',
  '2027年3月1日',
  '2027. 3. 1.',
  '46447',
])('reads %s', (text) => {
  expect(parseDateText(text, 'dayFirst')).toBe('2027-03-01');
});

test('applies the month-first order', () => {
  expect(parseDateText('03/01/2027', 'monthFirst')).toBe('2027-03-01');
});

test.each(['31.02.2027', '2027-13-01', 'March 2027', 'Q1 2027', 'soon', '1/3', '0001-01-01'])(
  'rejects %s',
  (text) => {
    expect(parseDateText(text, 'dayFirst')).toBeNull();
  },
);
