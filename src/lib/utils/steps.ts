// A long calculation is a generator that yields wherever it can be interrupted. `yield*` calls one
// from another, `TimeSlicer.runSteps` runs one between frames, and `completeSteps` runs one at once.

/** Without a JIT, this many events take a few milliseconds in the slowest calculation. */
const BATCH_SIZE = 100;

export type Steps<Result = void> = Generator<void, Result, void>;

export function completeSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Calls `handleBatch` with consecutive parts of `items`, one in each step. */
export function* forEachBatchInSteps<Item>(
  items: readonly Item[],
  handleBatch: (batch: Item[], startIndex: number) => void,
): Steps {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    handleBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
    yield;
  }
}

export function forEachInSteps<Item>(
  items: readonly Item[],
  handleItem: (item: Item, index: number) => void,
): Steps {
  return forEachBatchInSteps(items, (batch, startIndex) =>
    batch.forEach((item, index) => handleItem(item, startIndex + index)),
  );
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(items, (item, index) => results.push(mapItem(item, index)));
  return results;
}
