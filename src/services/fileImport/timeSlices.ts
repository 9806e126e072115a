import { delay } from 'es-toolkit';

const TIME_SLICE_MS = 30;

/** Maps `items`, and lets the interface handle input and render between slices of the work. */
export async function mapInTimeSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = Date.now();
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (Date.now() - sliceStartTime > TIME_SLICE_MS) {
      await delay(0);
      sliceStartTime = Date.now();
    }
  }
  return results;
}
