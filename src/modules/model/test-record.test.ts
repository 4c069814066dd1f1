import { buildTest } from '@dev/sample-data/record-builders';
import { NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';

import {
  createRunningTest,
  createTombstone,
  isFinishedTest,
  reviseTest,
  testSchema,
} from './test-record';

describe('createRunningTest', () => {
  it('creates a valid local test on the given network', () => {
    const test = createRunningTest({
      id: 'a',
      type: 'speed',
      startedAt: 5,
      network: NETWORK_STATES.wifi,
    });
    expect(testSchema.parse(test)).toMatchObject({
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

describe('reviseTest', () => {
  it('sets updatedAt to the current time', () => {
    expect(reviseTest(buildTest({ updatedAt: 100 }), {}, 500).updatedAt).toBe(500);
  });

  it('increases updatedAt when the clock is behind', () => {
    expect(reviseTest(buildTest({ updatedAt: 100 }), {}, 20).updatedAt).toBe(101);
  });

  it('marks a test with an owner as pending', () => {
    const test = buildTest({ userId: 'user-1', syncState: 'synced' });
    expect(reviseTest(test, {}, 0).syncState).toBe('pending');
  });

  it('keeps a test without an owner local', () => {
    expect(reviseTest(buildTest(), {}, 0).syncState).toBe('local');
  });
});

describe('createTombstone', () => {
  it('drops the names and results', () => {
    expect(createTombstone(buildTest({ type: 'room', name: 'Kitchen' }), 0)).toMatchObject({
      deleted: true,
      name: null,
      carrierOrSsid: null,
      surveySummary: null,
      roomSummary: null,
    });
  });

  it('keeps the data used', () => {
    expect(createTombstone(buildTest({ cellularBytesUsed: 900 }), 0).cellularBytesUsed).toBe(900);
  });
});
