import { joinList, splitList } from './cellLists';

test.each(['a,b', 'a; b', 'a | b', 'a\nb', 'a ::: b', ',a,,b,'])('splits the list %j', (text) => {
  expect(splitList(text)).toEqual(['a', 'b']);
});

test('keeps a separator inside a joined item', () => {
  const items = ['Food, drink', '12" pipes', 'Retail'];
  expect(splitList(joinList(items))).toEqual(items);
});
