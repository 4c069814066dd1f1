import type { Clock } from './clock';
import type { ProgressListener } from './progress';
import type { Steps } from './steps';
import { waitForDelay } from './timeouts';

/** The screen must render every 100 ms. This leaves the rest for the step that ends a slice. */
const TIME_SLICE_MS = 40;

export class CancellationError extends Error {
  constructor() {
    super('The operation was cancelled by its signal');
    this.name = 'CancellationError';
  }
}

/** Each function rejects with a CancellationError once the signal has aborted. */
export type TimeSlicer = {
  /** Await it between steps. It yields to the event loop when the current slice is used up. */
  yieldIfDue: () => Promise<void>;
  /** `Array.map`, yielding between items. */
  mapItems: <Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item, index: number) => Result,
  ) => Promise<Result[]>;
  /** Runs `steps` to their result, yielding between them. */
  runSteps: <Result>(steps: Steps<Result>) => Promise<Result>;
};

/** What an operation needs to show its progress and to be cancelled. */
export type LongTask = { timeSlicer: TimeSlicer; onProgress: ProgressListener };

/** Splits one long operation into slices, between which the screen renders and handles taps. */
export function createTimeSlicer(clock: Clock, signal?: AbortSignal): TimeSlicer {
  let sliceStartMs = clock.getMonotonicTimeMs();
  const isDue = (): boolean => clock.getMonotonicTimeMs() - sliceStartMs >= TIME_SLICE_MS;

  async function yieldIfDue(): Promise<void> {
    if (isDue()) {
      await waitForDelay(clock, 0, signal);
      sliceStartMs = clock.getMonotonicTimeMs();
    }
    if (signal?.aborted) throw new CancellationError();
  }

  return {
    yieldIfDue,
    mapItems: async (items, mapItem) => {
      const results = [];
      await yieldIfDue();
      for (const item of items) {
        results.push(mapItem(item, results.length));
        // An await for every item would cost more than most items do.
        if (isDue()) await yieldIfDue();
      }
      return results;
    },
    runSteps: async (steps) => {
      await yieldIfDue();
      let step = steps.next();
      while (!step.done) {
        if (isDue()) await yieldIfDue();
        step = steps.next();
      }
      return step.value;
    },
  };
}
