import { generateMonitorEvents, type MonitorIncident } from '@dev/sample-data/monitor-events';
import { buildTest } from '@dev/sample-data/record-builders';

import { compareRuns } from './comparison';

const OUTAGE: MonitorIncident = { kind: 'internetDown', startS: 600, durationS: 120 };

function buildMonitorRun(startedAt: number, incidents: MonitorIncident[]) {
  return {
    test: buildTest({ type: 'monitor', startedAt }),
    events: generateMonitorEvents(startedAt, 3600, incidents),
  };
}

describe('comparing two monitors', () => {
  it.each([
    ['better', [OUTAGE], []],
    ['worse', [], [OUTAGE]],
    ['same', [OUTAGE], [OUTAGE]],
  ])('is %s by their time offline', (expectedOutcome, before, after) => {
    const { outcome } = compareRuns(buildMonitorRun(0, before), buildMonitorRun(86_400_000, after));
    expect(outcome).toBe(expectedOutcome);
  });
});
