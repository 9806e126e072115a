import fc from 'fast-check';
import { preservePinIndexes } from './pinOrder';

function reorderIds(previousIds, ids) {
  const toPins = (pinIds) => pinIds.map((id) => ({ id }));
  return preservePinIndexes(toPins(previousIds), toPins(ids)).map((pin) => pin.id);
}

test('a new pin shifts no other pin', () => {
  expect(reorderIds(['b', 'c'], ['a', 'b', 'c'])).toEqual(['b', 'c', 'a']);
});

test('the last pin takes the index of a removed one', () => {
  expect(reorderIds(['a', 'b', 'c'], ['b', 'c'])).toEqual(['c', 'b']);
});

test('every pin appears exactly once', () => {
  const idList = fc.uniqueArray(fc.nat(20).map(String));
  fc.assert(
    fc.property(idList, idList, (previousIds, ids) => {
      expect(reorderIds(previousIds, ids).sort()).toEqual([...ids].sort());
    }),
    { seed: 1 },
  );
});
