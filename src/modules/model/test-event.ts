import { z } from 'zod';

import { pointEventSchema } from './measurement-point';
import { speedTestPositionSchema, throughputSeriesSchema } from './speed-result';
import { createStoredObjectSchema } from './stored-object';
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
  ...pointEventSchema.options,
]);
export type TestEvent = z.infer<typeof testEventSchema>;

/** An event of any kind, known or not. Event files reserve the kind `summary`. */
export const storedEventSchema = createStoredObjectSchema({
  kind: z.string().refine((kind): boolean => kind !== 'summary'),
});
export type StoredEvent = z.infer<typeof storedEventSchema>;

type EventOfKind<Kind> = Extract<TestEvent, { kind: Kind }>;

export function filterEvents<Kind extends TestEvent['kind']>(
  events: readonly TestEvent[],
  kind: Kind,
): EventOfKind<Kind>[] {
  return events.filter((event): event is EventOfKind<Kind> => event.kind === kind);
}
