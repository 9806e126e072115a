import { MAX_BATCH_BYTES, takeBatch } from './batch';

test.each([
  ['stops at 1,000 ops', { attempts: 0, byteCount: 1 }, 1000],
  ['stops at the byte limit', { attempts: 0, byteCount: MAX_BATCH_BYTES / 4 }, 4],
  ['halves the batch after each failed attempt', { attempts: 2, byteCount: 1 }, 250],
  ['sends an oversized op alone', { attempts: 0, byteCount: MAX_BATCH_BYTES * 2 }, 1],
  ['sends one op after any number of attempts', { attempts: 5000, byteCount: 1 }, 1],
])('%s', (_behavior, op, expectedOpCount) => {
  expect(takeBatch(Array(2000).fill(op))).toHaveLength(expectedOpCount);
});

test('returns no ops for an empty queue', () => {
  expect(takeBatch([])).toEqual([]);
});
