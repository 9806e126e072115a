import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { PickedFile } from '@/services/device/files';

const LINE_FEED = 0x0a;

/**
 * Calls `handleLines` once per chunk with the non-empty lines that the chunk completes, and once
 * at the end. It decodes whole lines only, because a chunk can end inside a character.
 */
export async function readLines(
  file: PickedFile,
  handleLines: (lines: string[]) => Promise<void>,
): Promise<void> {
  let remainder = new Uint8Array(0);
  await file.readChunks((chunk) => {
    const bytes = new Uint8Array(remainder.length + chunk.length);
    bytes.set(remainder);
    bytes.set(chunk, remainder.length);
    const endIndex = bytes.lastIndexOf(LINE_FEED) + 1;
    remainder = bytes.slice(endIndex);
    return handleLines(decodeLines(bytes.subarray(0, endIndex)));
  });
  await handleLines(decodeLines(remainder));
}

function decodeLines(bytes: Uint8Array): string[] {
  return utf8toStringLoose(bytes)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}
