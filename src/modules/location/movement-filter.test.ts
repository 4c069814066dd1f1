import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { SurveyType } from '@/modules/model/test-record';
import { createSeededRandom } from '@dev/sample-data/seeded-random';
import { convertToCoordinates } from '@dev/sample-data/street-grid';

import { createMovementFilter, type RouteStep } from './movement-filter';

/** Metres north of the origin, optionally with an accuracy other than 5 m. */
type Entry = number | [northM: number, accuracyM: number] | 'noFix' | 'pause';

function createPosition(entry: Exclude<Entry, 'pause'>) {
  if (entry === 'noFix') return UNKNOWN_POSITION;
  const [northM, accuracyM] = typeof entry === 'number' ? [entry, 5] : entry;
  return { ...convertToCoordinates({ eastM: 0, northM }), altM: null, accuracyM };
}

/** Filters samples that are 2 s apart. */
function filterRoute(surveyType: SurveyType, entries: Entry[]) {
  const filter = createMovementFilter(surveyType);
  const steps: RouteStep[] = [];
  for (const entry of entries) {
    if (entry === 'pause') filter.breakRoute();
    else steps.push(filter.addSample({ ...createPosition(entry), elapsedMs: steps.length * 2000 }));
  }
  return {
    steps,
    kinds: steps.map((step) => step.kind),
    distanceM: Math.round(steps.reduce((totalM, step) => totalM + step.distanceM, 0)),
  };
}

function createEntries(count: number, getNorthM: (index: number) => number) {
  return Array.from({ length: count }, (_, index) => getNorthM(index));
}

describe('movement', () => {
  it('measures a walk whose steps are smaller than the accuracy', () => {
    const entries = createEntries(101, (index) => index * 2.8);
    expect(filterRoute('coverage', entries).distanceM).toBe(280);
  });

  it('measures a drive at 300 km/h', () => {
    expect(filterRoute('drive', [0, 167, 334, 501]).distanceM).toBe(501);
  });

  it('follows a walk that continues on an accelerating train', () => {
    const entries = createEntries(21, (index) => 2 * index ** 2);
    expect(filterRoute('coverage', entries).distanceM).toBe(800);
  });

  it('measures a straight line through a tunnel', () => {
    expect(filterRoute('drive', [0, 'noFix', 'noFix', 'noFix', 220]).distanceM).toBe(220);
  });

  it('accepts the distance covered while samples repeated one fix', () => {
    expect(filterRoute('drive', [0, 0, 0, 0, 0, 350]).distanceM).toBe(350);
  });

  it('does not count the distance covered during a pause', () => {
    expect(filterRoute('drive', [0, 30, 'pause', 5000, 5030]).distanceM).toBe(60);
  });
});

describe('standing-still noise', () => {
  it('adds no distance in an hour', () => {
    const getRandom = createSeededRandom(1);
    const entries = createEntries(1800, () => getRandom() * 10 - 5);
    expect(filterRoute('coverage', entries).distanceM).toBe(0);
  });

  it('adds no distance when it drifts beyond the accuracy radius', () => {
    const entries = createEntries(1800, (index) => 12 * Math.sin(index / 20));
    expect(filterRoute('coverage', [...Array(60).fill(0), ...entries]).distanceM).toBe(0);
  });

  it('does not shorten the walk that follows a rest', () => {
    const entries = [...Array(60).fill(0), 3, 6, 9, 12, 15, 18];
    expect(filterRoute('coverage', entries).distanceM).toBe(18);
  });

  it('is placed at the previous point', () => {
    const { steps } = filterRoute('coverage', [0, 4]);
    expect(steps[1]).toMatchObject({ kind: 'stationary', coordinates: { lat: 52.37, lon: 4.89 } });
  });

  it('includes a distant fix with a large accuracy radius', () => {
    expect(filterRoute('coverage', [0, [600, 1400], 0]).distanceM).toBe(0);
  });

  it('gives way to a precise fix after an imprecise first one', () => {
    expect(filterRoute('coverage', [[600, 1400], 0]).kinds).toEqual(['start', 'start']);
  });
});

describe('an impossible jump', () => {
  it('is an outlier at 100 m in 2 s on a walk', () => {
    expect(filterRoute('coverage', [0, 100, 3]).kinds).toEqual(['start', 'outlier', 'stationary']);
  });

  it('is an outlier at 1 km in 2 s on a drive', () => {
    expect(filterRoute('drive', [0, 1000, 60]).kinds).toEqual(['start', 'outlier', 'moved']);
  });

  it('does not become possible by lasting several samples', () => {
    expect(filterRoute('drive', [0, 500, 501, 502, 503, 1]).distanceM).toBe(0);
  });

  it('restarts the route when five fixes agree on the new position', () => {
    const { kinds } = filterRoute('drive', [9000, 0, 30, 60, 90, 120, 150]);
    expect(kinds.slice(-3)).toEqual(['outlier', 'start', 'moved']);
  });
});
