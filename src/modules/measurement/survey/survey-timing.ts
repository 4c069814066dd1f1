import { DAY_MS } from '@/lib/utils/durations';

export const SAMPLE_INTERVAL_MS = 2000;

export const SPEED_SLOT_INTERVAL_MS = 30_000;

/** A run stops and saves itself after this much recording time. */
export const MAX_SURVEY_DURATION_MS = DAY_MS;
