import { setImmediate } from 'node:timers/promises';

// Gives `items` a few at a time. SQLite's queries never wait for anything, so
// without the pause between batches a long job would hold up every request.
export async function* inBatches(items, size) {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) {
      await setImmediate();
    }
    yield items.slice(start, start + size);
  }
}

const ITEMS_PER_PAUSE = 25;

// The same, one item at a time.
export async function* withPauses(items) {
  for await (const batch of inBatches(items, ITEMS_PER_PAUSE)) {
    yield* batch;
  }
}
