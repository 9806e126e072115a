import { MutationObserver, QueryObserver } from '@tanstack/react-query';
import { noop, range } from 'es-toolkit';
import { countContacts } from '@/services/database/repositories/contactList';
import { addContact, createTestStore } from '@dev/testing/testStore';
import {
  BURST_REFETCH_INTERVAL_MS,
  createQueryClient,
  HIDDEN_REFETCH_DELAY_MS,
} from './queryClient';

/** Geocoding 600 contacts commits 75 batches. */
const BURST_COMMIT_COUNT = 75;
const COMMIT_INTERVAL_MS = 40;

let store;
let queryClient;

async function observeContactCount({ isVisible }) {
  const queryFn = jest.fn(() => countContacts(store, {}));
  const observer = new QueryObserver(queryClient, {
    queryKey: ['contactCount'],
    queryFn,
    meta: { topics: ['contact'], isVisible: () => isVisible },
    staleTime: Infinity,
  });
  const unsubscribe = observer.subscribe(noop);
  await jest.advanceTimersByTimeAsync(0);
  queryFn.mockClear();
  return { queryFn, unsubscribe, getCount: () => observer.getCurrentResult().data };
}

async function writeBurst() {
  for (const index of range(BURST_COMMIT_COUNT)) {
    await addContact(store, { firstName: `Contact ${index}` });
    await jest.advanceTimersByTimeAsync(COMMIT_INTERVAL_MS);
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  store = await createTestStore();
  queryClient = createQueryClient(store.database);
});

test('a single write refetches a visible query without delay', async () => {
  const { getCount } = await observeContactCount({ isVisible: true });

  await addContact(store);
  await jest.advanceTimersByTimeAsync(0);

  expect(getCount()).toBe(1);
});

test('a burst refetches a visible query once per interval', async () => {
  const { queryFn } = await observeContactCount({ isVisible: true });

  await writeBurst();

  const intervalCount = (BURST_COMMIT_COUNT * COMMIT_INTERVAL_MS) / BURST_REFETCH_INTERVAL_MS;
  expect(queryFn.mock.calls.length).toBeGreaterThanOrEqual(intervalCount);
  expect(queryFn.mock.calls.length).toBeLessThanOrEqual(intervalCount + 1);
});

test('a visible query has the last write of a burst after one interval', async () => {
  const { getCount } = await observeContactCount({ isVisible: true });

  await writeBurst();
  await jest.advanceTimersByTimeAsync(BURST_REFETCH_INTERVAL_MS);

  expect(getCount()).toBe(BURST_COMMIT_COUNT);
});

test('a hidden query refetches once, after the burst', async () => {
  const { queryFn, getCount } = await observeContactCount({ isVisible: false });

  await writeBurst();
  await jest.advanceTimersByTimeAsync(HIDDEN_REFETCH_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
  expect(getCount()).toBe(BURST_COMMIT_COUNT);
});

test.each([true, false])(
  'a save during a burst refetches without delay (isVisible: %s)',
  async (isVisible) => {
    const { getCount } = await observeContactCount({ isVisible });
    await writeBurst();

    await new MutationObserver(queryClient, { mutationFn: () => addContact(store) }).mutate();
    await jest.advanceTimersByTimeAsync(0);

    expect(getCount()).toBe(BURST_COMMIT_COUNT + 1);
  },
);

test('a write discards the result of an unmounted query', async () => {
  const { unsubscribe } = await observeContactCount({ isVisible: true });
  unsubscribe();

  await addContact(store);

  expect(queryClient.getQueryData(['contactCount'])).toBeUndefined();
});
