import { testEventSchema } from '@/modules/model/test-event';
import { testSchema } from '@/modules/model/test-record';

import { createSampleHistory } from './sample-history';

const EARLY_MORNING_MS = new Date(2026, 5, 15, 6).getTime();
const history = createSampleHistory(EARLY_MORNING_MS);

describe('createSampleHistory', () => {
  it('creates tests that storage accepts', () => {
    expect(history.filter(({ test }) => !testSchema.safeParse(test).success)).toEqual([]);
  });

  it('creates events that storage accepts', () => {
    const events = history.flatMap((recordedTest) => recordedTest.events);
    expect(events.filter((event) => !testEventSchema.safeParse(event).success)).toEqual([]);
  });

  it('starts no test in the future', () => {
    expect(history.filter(({ test }) => test.startedAt > EARLY_MORNING_MS)).toEqual([]);
  });
});
