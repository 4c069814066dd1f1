import { gradeMeasuredSpeed } from './typical-speed';

describe('gradeMeasuredSpeed', () => {
  it.each([
    [{ value: 38, isLowerBound: false }, 'poor'],
    [{ value: 38, isLowerBound: true }, null],
    [{ value: 80, isLowerBound: true }, 'good'],
    [{ value: null, isLowerBound: false }, null],
  ])('grades %j against 100 Mbit/s as %s', (speed, expectedGrade) => {
    expect(gradeMeasuredSpeed(speed, 100)).toBe(expectedGrade);
  });
});
