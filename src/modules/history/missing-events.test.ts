import {
  buildSample,
  buildSurveySummary,
  buildTest,
  START_TIMESTAMP,
} from '@dev/sample-data/record-builders';
import { createSampleHistory } from '@dev/sample-data/sample-history';
import { recordSurvey } from '@tests/support/survey-phone';

import { countEvents, hasMissingEvents } from './missing-events';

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

  it('detects the loss of a last probe that was not graded', async () => {
    const phone = await recordSurvey(1000);
    phone.probeClient.setState({ response: 'serviceError' });
    await jest.advanceTimersByTimeAsync(2000);
    const { events } = phone.getRun();
    phone.stopSurvey();
    expect(hasMissingEvents(phone.getTest(), events)).toBe(false);
    expect(hasMissingEvents(phone.getTest(), events.slice(0, -1))).toBe(true);
  });

  it.each(['speedSample', 'pointRepeat'])('detects a missing %s', (kind) => {
    const test = { ...buildDrive({ probeCount: 0 }), eventCounts: countEvents([{ kind }]) };
    expect(hasMissingEvents(test, [])).toBe(true);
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
