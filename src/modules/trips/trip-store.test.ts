import { completeSteps } from '@/lib/utils/steps';
import { writeMarker } from '@/modules/history/deletion-markers';
import { replaceEventFile } from '@/modules/history/event-files';
import { createHistoryStore } from '@/modules/history/history-store';
import { appendToIndex } from '@/modules/history/test-index';
import { createTombstone } from '@/modules/model/test-record';
import { recordTrip } from '@dev/sample-data/trip-builders';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';

import { createTripStore } from './trip-store';

const FIRST = recordTrip({ outages: [[900, 1200]] }, 0);
const SECOND = recordTrip({}, 1);

/** Every reading of this clock is a second later, so each trip ends a time slice. */
function createSlowClock() {
  let nowMs = 0;
  return {
    getWallTimeMs: () => nowMs,
    getMonotonicTimeMs: () => (nowMs += 1000),
    startTimeout: (callback) => {
      const immediate = setImmediate(callback);
      return () => clearImmediate(immediate);
    },
  };
}

async function launchPhone(recordedTrips = [FIRST], fileStore = createFakeFileStore()) {
  const services = { fileStore, clock: createSlowClock(), logger: { logError: jest.fn() } };
  const historyStore = createHistoryStore(services);
  const history = historyStore.getState();
  await history.loadHistory();
  for (const { test, events } of recordedTrips) history.saveTest(test, events);
  const tripStore = createTripStore({ ...services, historyStore });
  return { fileStore, history, tripStore, loadTrips: tripStore.getState().loadTrips };
}

async function launchWithCache() {
  const phone = await launchPhone();
  await phone.loadTrips();
  expect(phone.fileStore.listFileNames('trips')).toEqual(['trip-0.json']);
  return phone;
}

describe('loadTrips', () => {
  it('reads only the event files of new trips after a relaunch', async () => {
    const { fileStore } = await launchWithCache();
    const { loadTrips } = await launchPhone([SECOND], fileStore);
    const readText = jest.spyOn(fileStore, 'readText');
    await loadTrips();
    expect(readText.mock.calls.flat()).toEqual(['events/trip-1.jsonl', 'trips/trip-0.json']);
  });

  it('publishes its progress, and stops when the signal aborts', async () => {
    const { loadTrips, tripStore } = await launchPhone([FIRST, SECOND]);
    const controller = new AbortController();
    tripStore.subscribe(() => controller.abort());
    expect(await loadTrips(controller.signal)).toHaveLength(1);
  });

  it('reads the carrier from the test, not from the cache', async () => {
    const { loadTrips, history } = await launchWithCache();
    history.saveTest({ ...FIRST.test, carrierOrSsid: 'Other' });
    expect(await loadTrips()).toMatchObject([{ test: { carrierOrSsid: 'Other' } }]);
  });

  it('rebuilds a record after its events are replaced', async () => {
    const { loadTrips, fileStore } = await launchWithCache();
    replaceEventFile(fileStore, FIRST.test, SECOND.events);
    expect(await loadTrips()).toMatchObject([{ outages: [] }]);
  });

  it.each([
    ['truncated', '{"version":1,"paths":[['],
    ['outdated', '{"version":0,"paths":[],"sections":[],"outages":[],"speedSamples":[]}'],
  ])('rebuilds a %s cache file', async (_, text) => {
    const { loadTrips, fileStore } = await launchPhone();
    fileStore.writeText('trips/trip-0.json', text);
    expect(await loadTrips()).toMatchObject([{ outages: [{ durationMs: 20_000 }] }]);
  });

  it('loads trips on a full disk', async () => {
    const { loadTrips, fileStore } = await launchPhone();
    fileStore.setDiskFull(true);
    expect(await loadTrips()).toHaveLength(1);
  });

  it('retries an unreadable event file on the next call', async () => {
    const { loadTrips, fileStore } = await launchPhone([FIRST, SECOND]);
    jest.spyOn(fileStore, 'readText').mockRejectedValueOnce(new Error('EIO'));
    expect(await loadTrips()).toHaveLength(1);
    expect(await loadTrips()).toHaveLength(2);
  });
});

describe('getDeadZonesInSteps', () => {
  it('searches again only for other trips', async () => {
    const { tripStore, loadTrips } = await launchPhone([FIRST, SECOND]);
    const getDeadZones = (trips) => completeSteps(tripStore.getState().getDeadZonesInSteps(trips));
    expect(getDeadZones(await loadTrips())).toBe(getDeadZones(await loadTrips()));
    expect(getDeadZones((await loadTrips()).slice(1)).tripCount).toBe(1);
  });
});

describe('a cached trip', () => {
  const tombstone = createTombstone(FIRST.test, Date.UTC(2027, 0));

  it.each([
    ['is deleted', ({ history }) => history.deleteTest('trip-0')],
    ['is removed from the phone', ({ history }) => history.removeTests(['trip-0'])],
    ['is deleted by sync', ({ history }) => history.saveTests([tombstone])],
  ])('leaves the disk and memory when its test %s', async (_, deleteTest) => {
    const phone = await launchWithCache();
    deleteTest(phone);
    expect(phone.fileStore.listFileNames('trips')).toEqual([]);
    expect(phone.tripStore.getState().recordsById.size).toBe(0);
  });

  it.each([
    ['tombstone', (fileStore) => appendToIndex(fileStore, [tombstone])],
    [
      'marker',
      (fileStore) => writeMarker(fileStore, { testId: 'trip-0', scope: 'thisPhone', deletedAt: 1 }),
    ],
  ])('is deleted at launch after a crash left only a %s', async (_, startDeletion) => {
    const { fileStore } = await launchWithCache();
    startDeletion(fileStore);
    await launchPhone([], fileStore);
    expect(fileStore.listFileNames('trips')).toEqual([]);
  });

  it('is not written for a test that was deleted during the read', async () => {
    const { loadTrips, fileStore, history } = await launchPhone();
    jest.spyOn(fileStore, 'readText').mockImplementationOnce(async (path) => {
      const text = fileStore.textsByPath.get(path);
      history.deleteTest('trip-0');
      return text;
    });
    await loadTrips();
    expect(fileStore.listFileNames('trips')).toEqual([]);
  });
});
