import { compareRuns } from '@/modules/analysis/comparison/comparison';
import { START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { recordRoomWithSpeed } from '@dev/sample-data/sample-office';
import { listExportRecords } from '@tests/support/export-content';

import { concludeRoom } from './room-conclusion';
import { concludeSite } from './site-conclusion';
import { rankSpots } from './spots';

const SLOW = { downMbps: 8, upMbps: 1.2 };
const FAST = { downMbps: 48, upMbps: 20 };
const FAILURES = [
  { failureReason: 'busy' },
  { failureReason: 'noConnection' },
  { failureReason: 'userCancelled' },
];

function buildRoom(spotName, options) {
  return recordRoomWithSpeed({ spotName, id: spotName, ...options }).test;
}

function buildReference(options) {
  return buildRoom('Router', { isReferenceMeasurement: true, ...options });
}

describe('concludeRoom', () => {
  const office = buildRoom('Office', SLOW);

  it('grades a responsive room by its low speed', () => {
    const { assessment, connection } = concludeRoom(office, []);

    expect(assessment.grade).toBe('poor');
    expect(connection.problem).toMatchObject({ kind: 'speed', grade: 'poor' });
  });

  it.each([
    ['wifi', FAST],
    ['connection', SLOW],
  ])('locates the bottleneck in %s', (expectedLocation, referenceSpeeds) => {
    const { bottleneck } = concludeRoom(office, [buildReference(referenceSpeeds)]);

    expect(bottleneck.location).toBe(expectedLocation);
  });

  it.each([
    ['is unmarked', buildRoom('Router', FAST)],
    ['has no speed', buildReference({ failureReason: 'busy' })],
    ['used another server', { ...buildReference(FAST), serverId: 'other' }],
    ['is two hours older', buildReference({ ...FAST, startedAt: START_TIMESTAMP - 7_200_000 })],
  ])('locates no bottleneck from a survey that %s', (_, otherRoom) => {
    expect(concludeRoom(office, [otherRoom]).bottleneck).toBeNull();
  });
});

describe('concludeSite', () => {
  it('names the room with the worst grade', () => {
    const rooms = [buildRoom('Office', SLOW), buildRoom('Attic', { downMbps: 6, upMbps: 5 })];

    expect(concludeSite(rooms, [])).toMatchObject({
      grade: 'poor',
      room: { test: { id: 'Office' } },
    });
  });

  it('gives no grade while the speed sample of one room has failed', () => {
    const rooms = [buildRoom('Office', { failureReason: 'busy' }), buildRoom('Kitchen', FAST)];

    expect(concludeSite(rooms, []).grade).toBeNull();
  });

  it('uses only the latest survey of a spot', () => {
    const rooms = [buildRoom('Office', FAST), buildRoom('Office', SLOW)];

    expect(concludeSite(rooms, []).grade).toBe('good');
  });
});

describe('ranking by speed', () => {
  it.each([SLOW, ...FAILURES])('puts a quicker room with %j below a faster one', (sample) => {
    const rooms = [buildRoom('Office', { ...sample, latencyMs: 10 }), buildRoom('Kitchen', FAST)];

    expect(rankSpots(rooms).map(({ test }) => test.id)).toEqual(['Kitchen', 'Office']);
  });

  it('does not rank a room without a speed against a slow one', () => {
    const rooms = [buildRoom('Kitchen', { failureReason: 'busy' }), buildRoom('Office', SLOW)];

    expect(rankSpots(rooms)).toMatchObject([
      { test: { id: 'Office' }, rank: 1 },
      { test: { id: 'Kitchen' }, rank: null },
    ]);
  });
});

describe('comparing with a slow survey', () => {
  it.each([
    [FAST, 'better'],
    [{ downMbps: 9, upMbps: 1.3 }, 'same'],
    [{ failureReason: 'noConnection' }, 'worse'],
    [{ failureReason: 'busy' }, 'inconclusive'],
    [{ failureReason: 'userCancelled' }, 'inconclusive'],
  ])('finds %j %s', (sample, expectedOutcome) => {
    const before = recordRoomWithSpeed({ spotName: 'Office', ...SLOW });
    const after = recordRoomWithSpeed({
      spotName: 'Office',
      startedAt: START_TIMESTAMP + 1,
      ...sample,
    });

    expect(compareRuns(before, after).outcome).toBe(expectedOutcome);
  });
});

it('exports the speed sample and the reference mark in the summary', () => {
  const room = buildReference({ downMbps: 48, failureReason: 'serverError' });

  expect(listExportRecords(room, [])[0]).toMatchObject({
    download_mbit_s: 48,
    upload_mbit_s: null,
    speed_failure_reason: 'serverError',
    beside_router: true,
    overall_grade: null,
  });
});
