import { takeWhile } from 'es-toolkit';

export const MAX_BATCH_OP_COUNT = 1000;
/** The size of a batch's payloads. It uploads within the request timeout at 400 kbit/s. */
export const MAX_BATCH_BYTES = 512 * 1024;

interface QueuedOp {
  attempts: number;
  byteCount: number;
}

/**
 * Returns the first ops of `queue` that fit one request, and at least one. Each failed attempt
 * halves the limits, so that a slow link or a proxy's body limit cannot block the queue.
 */
export function takeBatch<Op extends QueuedOp>(queue: Op[]): Op[] {
  const divisor = 2 ** (queue[0]?.attempts ?? 0);
  let totalByteCount = 0;
  const batch = takeWhile(queue.slice(0, MAX_BATCH_OP_COUNT / divisor), ({ byteCount }) => {
    totalByteCount += byteCount;
    return totalByteCount <= MAX_BATCH_BYTES / divisor;
  });
  return batch.length > 0 ? batch : queue.slice(0, 1);
}
