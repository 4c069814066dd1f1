import {
  buildSample,
  buildSurveySummary,
  buildTest,
  START_TIMESTAMP,
} from '@dev/sample-data/record-builders';
import { createSampleHistory } from '@dev/sample-data/sample-history';

import { hasMissingEvents } from './missing-events';

function buildDrive(summary) {
  return buildTest({ type: 'drive', surveySummary: buildSurveySummary(summary) });
}

describe('hasMissingEvents', () => {
  it('is false for every sample test', () => {
    const incompleteTests = createSampleHistory(START_TIMESTAMP).filter(({ test, events }) =>
      hasMissingEvents(test, events),
    );
    expect(incompleteTests.map(({ test }) => test.id)).toEqual([]);
  });

  it('detects one missing sample', () => {
    expect(hasMissingEvents(buildDrive({ probeCount: 2 }), [buildSample()])).toBe(true);
  });

  it('does not count samples that the summary excludes', () => {
    const samples = [buildSample(), buildSample({ isTransferActive: true })];
    expect(hasMissingEvents(buildDrive({ probeCount: 2 }), samples)).toBe(true);
  });

  it('detects a missing stall', () => {
    expect(hasMissingEvents(buildDrive({ probeCount: 1, stallCount: 1 }), [buildSample()])).toBe(
      true,
    );
  });

  it('detects a missing graph of a speed test', () => {
    expect(
      hasMissingEvents(buildTest(), [{ kind: 'throughput', direction: 'download', points: [] }]),
    ).toBe(true);
  });
});
