import { formatContactName, getInitials } from './names';

test.each([
  [{ firstName: 'Dana', lastName: 'Reyes', company: 'Acme' }, 'Dana Reyes'],
  [{ firstName: '서준', lastName: '김', company: null }, '김서준'],
  [{ firstName: '小明', lastName: '王', company: null }, '王小明'],
  [{ firstName: 'Kenji', lastName: '佐藤', company: null }, 'Kenji 佐藤'],
  [{ firstName: '', lastName: '', company: 'Harbor Tools' }, 'Harbor Tools'],
])('formats %j as %s', (contact, expected) => {
  expect(formatContactName(contact)).toBe(expected);
});

test.each([
  ['Dana de los Reyes', 'DR'],
  ['émile', 'É'],
  ['김서준', '김'],
  ['"Frisch" & Co', 'FC'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
