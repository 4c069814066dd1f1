import { mean } from 'simple-statistics';

import { UNKNOWN_POSITION } from '@/modules/model/position';
import { createSeededRandom } from '@dev/sample-data/seeded-random';
import { generateTrack } from '@dev/sample-data/seeded-tracks';
import { convertToCoordinates } from '@dev/sample-data/street-grid';

import { createMovementFilter } from './movement-filter';

/** Metres north of the origin, optionally with an accuracy other than 5 m. */
type Entry = number | [northM: number, accuracyM: number] | 'noFix' | 'pause';

function createPosition(entry: Exclude<Entry, 'pause'>) {
  if (entry === 'noFix') return UNKNOWN_POSITION;
  const [northM, accuracyM] = typeof entry === 'number' ? [entry, 5] : entry;
  return { ...convertToCoordinates({ eastM: 0, northM }), altM: null, accuracyM };
}

/** Measures samples that are 2 s apart. */
function measureDistanceM(entries: Entry[]) {
  const filter = createMovementFilter();
  entries.forEach((entry, index) => {
    if (entry === 'pause') filter.breakRoute();
    else filter.addSample({ ...createPosition(entry), elapsedMs: index * 2000 });
  });
  const distanceM = filter.getFinalDistanceM();
  return distanceM && Math.round(distanceM);
}

function createEntries(count: number, getEntry: (index: number) => Entry) {
  return Array.from({ length: count }, (_, index) => getEntry(index));
}

/** A walk of 280 m, whose samples from `startIndex` on are replaced by `replacements`. */
function createWalk(startIndex = 0, replacements: Entry[] = []) {
  return createEntries(101, (index) => replacements[index - startIndex] ?? index * 2.8);
}

describe('movement', () => {
  it('measures a walk whose steps are smaller than the accuracy', () => {
    expect(measureDistanceM(createWalk())).toBe(280);
  });

  it('measures a survey that starts at 300 km/h', () => {
    expect(measureDistanceM([0, 167, 334, 501])).toBe(501);
  });

  it('follows a walk that continues on an accelerating train', () => {
    expect(measureDistanceM(createEntries(21, (index) => 2 * index ** 2))).toBe(800);
  });

  it('measures a straight line between two underground stations', () => {
    const entries = [...Array(20).fill(0), ...Array(45).fill('noFix'), ...Array(20).fill(1200)];
    expect(measureDistanceM(entries)).toBe(1200);
  });

  it('accepts the distance covered while samples repeated one fix', () => {
    expect(measureDistanceM([0, 70, 70, 70, 70, 70, 420, 490])).toBe(490);
  });

  it('counts the distance when a lagging receiver catches up', () => {
    expect(
      measureDistanceM(createEntries(60, (index) => index * 20 + (index < 30 ? 0 : 300))),
    ).toBe(1480);
  });

  it('does not count the distance covered during a pause', () => {
    expect(measureDistanceM([0, 30, 'pause', 5000, 5030])).toBe(60);
  });
});

describe('standing-still noise', () => {
  it('adds no distance in an hour', () => {
    const getRandom = createSeededRandom(1);
    expect(measureDistanceM(createEntries(1800, () => getRandom() * 10 - 5))).toBe(0);
  });

  it('adds no distance when it drifts beyond the accuracy radius', () => {
    const entries = createEntries(1800, (index) => 12 * Math.sin(index / 20));
    expect(measureDistanceM([...Array(60).fill(0), ...entries])).toBe(0);
  });

  it('does not shorten the walk that follows a rest', () => {
    expect(measureDistanceM([...Array(60).fill(0), ...createWalk()])).toBe(280);
  });
});

describe('a tower fix', () => {
  it.each([
    [600, 800],
    [3000, 800],
    [1000, 65],
  ])('adds no distance %d m away with accuracyM=%d after a gap', (northM, accuracyM) => {
    const replacements = [...Array(30).fill('noFix'), ...Array(20).fill([northM, accuracyM])];
    expect(measureDistanceM(createWalk(20, replacements))).toBe(280);
  });

  it('is replaced as the start by the first satellite fix', () => {
    expect(measureDistanceM([[600, 1400], ...createWalk()])).toBe(280);
  });

  it('does not establish a distance of 0', () => {
    expect(measureDistanceM([[0, 2000]])).toBeNull();
  });

  it('measures a trip that has no better fixes', () => {
    expect(measureDistanceM(createEntries(501, (index) => [index * 60, 2000]))).toBe(30_000);
  });
});

describe('a stale first fix', () => {
  it.each([
    [150, 1],
    [300, 6],
    [2000, 10],
    [4_000_000, 1],
    [4_000_000, 40],
  ])('adds no distance from %d m away in %d samples', (northM, sampleCount) => {
    expect(measureDistanceM([...Array(sampleCount).fill(-northM), ...createWalk()])).toBe(280);
  });

  it('adds no distance after a resume', () => {
    expect(measureDistanceM([...createWalk(), 'pause', 280, ...createWalk()])).toBe(560);
  });
});

describe('a jump', () => {
  it('adds no distance at 100 m in 2 s on a walk', () => {
    expect(measureDistanceM(createWalk(50, [240]))).toBe(280);
  });

  it.each([
    [300, 50],
    [4_000_000, 50],
    [4_000_000, 4],
  ])('of %d m for 20 s from sample %d adds no distance', (offsetM, startIndex) => {
    const jump = createEntries(10, (index) => index * 2.8 - offsetM);
    expect(measureDistanceM(createWalk(startIndex, jump))).toBe(280);
  });

  it('restarts the route when it is impossible but lasts five minutes', () => {
    const laterWalk = createEntries(201, (index) => index * 2.8 - 4_000_000);
    expect(measureDistanceM([...createWalk(), ...laterWalk])).toBe(840);
  });
});

describe.each(['precise', 'skipping', 'unsmoothed'] as const)('a %s receiver', (receiver) => {
  function measureTracks(traveller: Parameters<typeof generateTrack>[0]['traveller']) {
    return [1001, 1002, 1003, 1004, 1005].map((seed) => {
      const { samples, distanceM: expectedM } = generateTrack({ traveller, receiver, seed });
      const filter = createMovementFilter();
      samples.forEach(filter.addSample);
      return { expectedM, measuredM: filter.getFinalDistanceM()! };
    });
  }

  it.each(['bicycle', 'tram', 'car', 'train'] as const)(
    'measures a %s trip within 5%%',
    (traveller) => {
      for (const { expectedM, measuredM } of measureTracks(traveller)) {
        expect(Math.abs(measuredM / expectedM - 1)).toBeLessThan(0.05);
      }
    },
  );

  // At walking speed, drift of 15–30 m cannot be told from turns, so a single walk can miss 5%.
  it('measures walks with a mean error under 5%', () => {
    const errors = measureTracks('walk').map(({ expectedM, measuredM }) =>
      Math.abs(measuredM / expectedM - 1),
    );
    expect(mean(errors)).toBeLessThan(0.05);
  });

  it('adds no distance to a phone that stands still', () => {
    expect(measureTracks('still').map(({ measuredM }) => measuredM)).toEqual([0, 0, 0, 0, 0]);
  });
});
