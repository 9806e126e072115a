import { findLostEdits, type ObservedEdit } from './oracle';

const firstEdit: ObservedEdit = {
  deviceIndex: 0,
  recordId: 'dana',
  field: 'company',
  value: 'first',
  isCreate: false,
  earliestTime: 0,
  latestTime: 10,
};
const concurrentEdit = { ...firstEdit, deviceIndex: 1, value: 'second' };

test.each(['first', 'second'])('accepts the %s of two concurrent edits', (finalValue) => {
  expect(findLostEdits([firstEdit, concurrentEdit], () => finalValue)).toEqual([]);
});

test.each([
  ['was made later', { earliestTime: 11, latestTime: 20 }],
  ['replaced the final value on screen', { replacedValue: 'first' }],
  ['followed on the same device', { deviceIndex: 0 }],
])('reports the loss of an edit that %s', (_relation, fields) => {
  const edits = [firstEdit, { ...concurrentEdit, ...fields }];

  expect(findLostEdits(edits, () => 'first')).toHaveLength(1);
});

test('reports a record that is missing', () => {
  expect(findLostEdits([firstEdit], () => undefined)).toHaveLength(1);
});
