import { z } from 'zod';

import { createStoredObjectSchema } from './stored-object';

/** Ordered from best to worst. `none` means that the phone had no network. */
export const GRADES = ['good', 'fair', 'poor', 'none'] as const;

export const gradeSchema = z.enum(GRADES);
export type Grade = z.infer<typeof gradeSchema>;

/** The fraction of graded time in each grade; the sum is 1. Display it through `getTimeShares`. */
export const gradeSharesSchema = createStoredObjectSchema({
  good: z.number(),
  fair: z.number(),
  poor: z.number(),
  none: z.number(),
});
export type GradeShares = z.infer<typeof gradeSharesSchema>;

export const GRADE_THRESHOLDS = {
  windowProbeCount: 5,
  poorMinLostCount: 2,
  fairMinLatencyMs: 60,
  fairMaxLatencyMs: 150,
} as const;
