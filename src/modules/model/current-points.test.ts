import { buildPoint, buildPointAddEvent, buildPointReading } from '@dev/sample-data/point-builders';

import { getCurrentPoints, getPointSpeed } from './current-points';

const ADD = buildPointAddEvent();
const EDIT_FIELDS = { timestamp: 5, elapsedMs: 5, pointNumber: 1 };
const MOVE = {
  ...EDIT_FIELDS,
  kind: 'pointMove',
  position: { x: 0.1, y: 0.2 },
  isReferenceMeasurement: true,
};
const LABEL = { ...EDIT_FIELDS, kind: 'pointLabel', label: 'Office' };
const REPEAT = { ...EDIT_FIELDS, kind: 'pointRepeat', reading: buildPointReading({ downMbps: 8 }) };
const DELETE = { ...EDIT_FIELDS, kind: 'pointDelete' };
const UNDO = { kind: 'pointUndo', timestamp: 6, elapsedMs: 6 };

describe('getCurrentPoints', () => {
  it('keeps the reading of a moved point', () => {
    expect(getCurrentPoints([ADD, MOVE])).toEqual([
      buildPoint({ position: { x: 0.1, y: 0.2 }, isReferenceMeasurement: true }),
    ]);
  });

  it('keeps the label of a repeated point', () => {
    expect(getCurrentPoints([ADD, LABEL, REPEAT])).toEqual([
      buildPoint({ label: 'Office', downMbps: 8, timestamp: 5 }),
    ]);
  });

  it('omits a deleted point', () => {
    expect(getCurrentPoints([ADD, DELETE])).toEqual([]);
  });

  it.each([MOVE, LABEL, REPEAT, DELETE])('cancels $kind with an undo', (edit) => {
    expect(getCurrentPoints([ADD, edit, UNDO])).toEqual([buildPoint()]);
  });

  it('cancels one more edit with each undo', () => {
    expect(getCurrentPoints([ADD, LABEL, UNDO, UNDO])).toEqual([]);
  });

  it('ignores an edit of a point whose addition is missing', () => {
    expect(getCurrentPoints([LABEL])).toEqual([]);
  });
});

describe('getPointSpeed', () => {
  it('returns 0 for a point without a connection', () => {
    const point = buildPoint({ downMbps: null, failureReason: 'noConnection' });
    expect(getPointSpeed(point, 'download').value).toBe(0);
  });

  it('returns null for a point at which the server was busy', () => {
    const point = buildPoint({ downMbps: null, failureReason: 'busy' });
    expect(getPointSpeed(point, 'download').value).toBeNull();
  });
});
