import { createActiveRunStore } from './active-run-store';

function createLockedStore() {
  const setKeepAwake = jest.fn();
  const activeRun = createActiveRunStore({ keepAwake: { setKeepAwake } }).getState();
  activeRun.acquireLock('coverage');
  return { activeRun, setKeepAwake };
}

describe('active run store', () => {
  it('refuses a second test', () => {
    const { activeRun } = createLockedStore();
    expect(activeRun.acquireLock('speed')).toBe(false);
  });

  it('refuses a second test while the first is paused', () => {
    const { activeRun } = createLockedStore();
    activeRun.setMeasuring(false);
    expect(activeRun.acquireLock('speed')).toBe(false);
  });

  it('accepts another test after the lock is released', () => {
    const { activeRun } = createLockedStore();
    activeRun.releaseLock();
    expect(activeRun.acquireLock('speed')).toBe(true);
  });

  it('keeps the screen awake while a test measures', () => {
    const { setKeepAwake } = createLockedStore();
    expect(setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('lets the screen sleep while a test is paused', () => {
    const { activeRun, setKeepAwake } = createLockedStore();
    activeRun.setMeasuring(false);
    expect(setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  it('lets the screen sleep after the lock is released', () => {
    const { activeRun, setKeepAwake } = createLockedStore();
    activeRun.releaseLock();
    expect(setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});
