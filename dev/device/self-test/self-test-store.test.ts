import { createActiveRunStore } from '@/modules/measurement/active-run-store';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceUntilSettled, TEST_SERVER } from '@tests/support/speed-test-harness';

import type { Check } from './checks';
import { createSelfTestStore } from './self-test-store';

const PASSING_CHECK = { name: 'Passing', runCheck: async () => '12 ms' };
const FAILING_CHECK = { name: 'Failing', runCheck: () => Promise.reject(new Error('No reply')) };
const HANGING_CHECK = { name: 'Hanging', runCheck: () => new Promise<string>(() => {}) };

beforeEach(() => jest.useFakeTimers());

function createSelfTest(checks: Check[]) {
  const services = createFakeServices();
  const activeRunStore = createActiveRunStore(services);
  const { getState } = createSelfTestStore(
    { services, server: TEST_SERVER, activeRunStore },
    checks,
  );
  return { getState, activeRunStore };
}

describe('the self-test', () => {
  it('reports the cause of a failure and continues', async () => {
    const { getState } = createSelfTest([FAILING_CHECK, PASSING_CHECK]);
    await getState().runSelfTest();
    expect(getState().results).toEqual([
      { name: 'Failing', status: 'failed', description: 'No reply' },
      { name: 'Passing', status: 'passed', description: '12 ms' },
    ]);
  });

  it('fails a check that never settles', async () => {
    const { getState } = createSelfTest([HANGING_CHECK]);
    await advanceUntilSettled(getState().runSelfTest());
    expect(getState()).toMatchObject({ status: 'finished', results: [{ status: 'failed' }] });
  });

  it('does not run during a survey', async () => {
    const { getState, activeRunStore } = createSelfTest([PASSING_CHECK]);
    activeRunStore.getState().acquireLock('drive');
    await getState().runSelfTest();
    expect(getState()).toMatchObject({ status: 'blocked', results: [] });
  });

  it('releases the run lock when it finishes', async () => {
    const { getState, activeRunStore } = createSelfTest([PASSING_CHECK]);
    await getState().runSelfTest();
    expect(activeRunStore.getState().activeTestType).toBeNull();
  });

  it('releases the run lock as soon as it is closed', () => {
    const { getState, activeRunStore } = createSelfTest([HANGING_CHECK]);
    void getState().runSelfTest();
    getState().closeSelfTest();
    expect(activeRunStore.getState().activeTestType).toBeNull();
  });

  it('starts no check after it is closed', async () => {
    const runCheck = jest.fn();
    const { getState } = createSelfTest([PASSING_CHECK, { name: 'Later', runCheck }]);
    const pendingRun = getState().runSelfTest();
    getState().closeSelfTest();
    await pendingRun;
    expect(runCheck).not.toHaveBeenCalled();
  });
});
