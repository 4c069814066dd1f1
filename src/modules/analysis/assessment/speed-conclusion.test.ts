import type { SpeedResult, TransferDetails } from '@/modules/model/speed-result';
import type { SpeedTest } from '@/modules/model/test-record';
import {
  buildSpeedResult,
  buildTest,
  buildTransferDetails,
} from '@dev/sample-data/record-builders';

import { concludeSpeedTest, gradeSpeedTest } from './speed-conclusion';

const SLOW_RESULT = { downMbps: 2.5, upMbps: 0.8 };
const FAILURE = { status: 'failed', failureReason: 'connectionLost' } as const;

function buildSpeedTest(result: Partial<SpeedResult>, overrides: Partial<SpeedTest> = {}) {
  return buildTest({ speedResult: buildSpeedResult(result), ...overrides });
}

function getNextStep(result: Partial<SpeedResult>, overrides?: Partial<SpeedTest>) {
  return concludeSpeedTest(buildSpeedTest(result, overrides), []).nextStep;
}

describe('the next step of one test', () => {
  it('is a reference test after a poor result on Wi-Fi', () => {
    expect(getNextStep(SLOW_RESULT).kind).toBe('referenceTest');
  });

  it('is the cellular remedies after a poor result on cellular', () => {
    expect(getNextStep(SLOW_RESULT, { networkType: 'cellular' })).toEqual({
      kind: 'remedies',
      cause: 'cellular',
    });
  });

  it('is the remedies for a fair delay that the router round trip has located', () => {
    const upload = buildTransferDetails({ loadedLatencyMs: 118 });
    expect(getNextStep({ upload })).toEqual({ kind: 'remedies', cause: 'bufferbloat' });
  });

  it('is a full test when a skipped direction prevents a verdict', () => {
    expect(getNextStep({ direction: 'download', upMbps: null, upload: null }).kind).toBe(
      'fullTest',
    );
  });

  it('is sharing after a good result', () => {
    expect(getNextStep({}).kind).toBe('share');
  });

  it('is a new test after a failure', () => {
    expect(getNextStep({}, FAILURE).kind).toBe('newTest');
  });
});

describe('a pair of tests', () => {
  const REFERENCE_FIELDS = {
    id: 'reference',
    isReferenceMeasurement: true,
    originalTestId: 'original',
  };
  const original = buildSpeedTest(SLOW_RESULT, { id: 'original' });

  it('has the same conclusion from either test', () => {
    const reference = buildSpeedTest({}, REFERENCE_FIELDS);
    const tests = [reference, original];
    expect(concludeSpeedTest(original, tests)).toEqual(concludeSpeedTest(reference, tests));
  });

  it.each([
    ['wifi', {}],
    ['provider', SLOW_RESULT],
  ])('offers the %s remedies for the reference result %j', (cause, result) => {
    const reference = buildSpeedTest(result, REFERENCE_FIELDS);
    expect(concludeSpeedTest(reference, [original]).nextStep).toEqual({ kind: 'remedies', cause });
  });

  it('ignores a reference test that failed', () => {
    const reference = buildSpeedTest({}, { ...REFERENCE_FIELDS, ...FAILURE });
    expect(concludeSpeedTest(original, [reference]).kind).toBe('single');
  });

  it('offers a failed reference test again', () => {
    const reference = buildSpeedTest({}, { ...REFERENCE_FIELDS, ...FAILURE });
    expect(concludeSpeedTest(reference, [original]).nextStep).toEqual({
      kind: 'referenceTest',
      originalTest: original,
    });
  });

  it('does not offer another reference test once the original is deleted', () => {
    expect(getNextStep(SLOW_RESULT, REFERENCE_FIELDS)).toEqual({
      kind: 'remedies',
      cause: 'provider',
    });
  });
});

describe('gradeSpeedTest', () => {
  function gradeUdpTest(udpTargetMbps: number | null, details: Partial<TransferDetails>) {
    const download = buildTransferDetails({ udpLossRatio: 0.15, ...details });
    const upload = buildTransferDetails({ udpLossRatio: 0 });
    return gradeSpeedTest(buildSpeedTest({ mode: 'udp', udpTargetMbps, download, upload }));
  }

  it('counts loss that remains at half the rate', () => {
    expect(gradeUdpTest(50, { udpHalfRateLossRatio: 0.14 })).toBe('poor');
  });

  it('ignores loss that disappears at half the rate', () => {
    expect(gradeUdpTest(50, { udpHalfRateLossRatio: 0 })).toBe('good');
  });

  it('counts unverified loss at an automatic target', () => {
    expect(gradeUdpTest(null, {})).toBe('poor');
  });

  it('returns null for unverified loss at a fixed target that the link did not deliver', () => {
    expect(gradeUdpTest(50, {})).toBeNull();
  });

  it('returns null for a failed test', () => {
    expect(gradeSpeedTest(buildSpeedTest({}, FAILURE))).toBeNull();
  });
});
