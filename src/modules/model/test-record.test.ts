import { buildSpeedResult, buildTest } from '@dev/sample-data/record-builders';
import { NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';

import { reviseRecord } from './synced-record';
import {
  createRunningTest,
  createTombstone,
  isFinishedTest,
  testRecordSchema,
  testSchema,
} from './test-record';

describe('testRecordSchema', () => {
  it.each([
    ['speed', 'speedResult'],
    ['coverage', 'surveySummary'],
    ['drive', 'driveMode'],
    ['room', 'roomSummary'],
  ] as const)('rejects a %s test without %s', (type, field) => {
    const record = { ...buildTest({ type }), [field]: null };
    expect(testRecordSchema.safeParse(record).success).toBe(false);
  });

  it('accepts a tombstone', () => {
    const tombstone = createTombstone(buildTest(), 0);
    expect(testRecordSchema.parse(tombstone)).toEqual(tombstone);
  });
});

describe('createRunningTest', () => {
  it('creates a valid local test on the given network', () => {
    const test = createRunningTest({
      id: 'a',
      startedAt: 5,
      network: NETWORK_STATES.wifi,
    });
    expect(
      testSchema.parse({ ...test, type: 'speed', speedResult: buildSpeedResult() }),
    ).toMatchObject({
      status: 'running',
      carrierOrSsid: 'Home',
      userId: null,
      syncState: 'local',
      updatedAt: 5,
    });
  });
});

describe('isFinishedTest', () => {
  it.each([
    ['running', false],
    ['paused', false],
    ['completed', true],
    ['cancelled', true],
    ['failed', true],
  ] as const)('for status %s is %s', (status, expectedResult) => {
    expect(isFinishedTest(buildTest({ status }))).toBe(expectedResult);
  });
});

describe('reviseRecord', () => {
  it('sets updatedAt to the current time', () => {
    expect(reviseRecord(buildTest({ updatedAt: 100 }), {}, 500).updatedAt).toBe(500);
  });

  it('increases updatedAt when the clock is behind', () => {
    expect(reviseRecord(buildTest({ updatedAt: 100 }), {}, 20).updatedAt).toBe(101);
  });

  it('marks a test with an owner as pending', () => {
    const test = buildTest({ userId: 'user-1', syncState: 'synced' });
    expect(reviseRecord(test, {}, 0).syncState).toBe('pending');
  });

  it('keeps a test without an owner local', () => {
    expect(reviseRecord(buildTest(), {}, 0).syncState).toBe('local');
  });
});

describe('createTombstone', () => {
  it('marks the record as deleted', () => {
    expect(createTombstone(buildTest(), 0).deleted).toBe(true);
  });

  it.each(['name', 'carrierOrSsid', 'surveySummary', 'roomSummary'])('drops %s', (field) => {
    const test = buildTest({ type: 'room', name: 'Kitchen' });
    expect(createTombstone(test, 0)).not.toHaveProperty(field);
  });

  it('keeps the data used', () => {
    expect(createTombstone(buildTest({ cellularBytesUsed: 900 }), 0).cellularBytesUsed).toBe(900);
  });
});
