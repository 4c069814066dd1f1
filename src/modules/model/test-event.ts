import { z } from 'zod';

import { speedTestPositionSchema, throughputSeriesSchema } from './speed-result';
import {
  pauseEventSchema,
  resumeEventSchema,
  sampleSchema,
  speedSampleSchema,
  stallEventSchema,
} from './survey-events';

export const testEventSchema = z.discriminatedUnion('kind', [
  sampleSchema,
  speedSampleSchema,
  stallEventSchema,
  pauseEventSchema,
  resumeEventSchema,
  throughputSeriesSchema,
  speedTestPositionSchema,
]);
export type TestEvent = z.infer<typeof testEventSchema>;

type EventOfKind<Kind> = Extract<TestEvent, { kind: Kind }>;

export function filterEvents<Kind extends TestEvent['kind']>(
  events: readonly TestEvent[],
  kind: Kind,
): EventOfKind<Kind>[] {
  return events.filter((event): event is EventOfKind<Kind> => event.kind === kind);
}
