import { z } from 'zod';

export const eventTimeSchema = z.object({
  /** Unix milliseconds. */
  timestamp: z.number(),
  /** Recording time since the start, on the monotonic clock and without pauses. */
  elapsedMs: z.number(),
});
