import { splitFullName } from './splitFullName';

test.each([
  ['Dana Reyes', 'Dana', 'Reyes'],
  ['Reyes, Dana', 'Dana', 'Reyes'],
  ['Mary Ann Lee', 'Mary Ann', 'Lee'],
  ['Jan van der Berg', 'Jan', 'van der Berg'],
  ['Sam Ortiz, Jr.', 'Sam', 'Ortiz, Jr.'],
  ['Okoro', '', 'Okoro'],
  ['山田 太郎', '太郎', '山田'],
  ['王小明', '', '王小明'],
])('splits %s', (fullName, firstName, lastName) => {
  expect(splitFullName(fullName)).toEqual({ firstName, lastName });
});
