import { gradeMeasurement } from './typical-speed';

describe('gradeMeasurement', () => {
  it.each([
    [{ value: 38, isLowerBound: false }, 'poor'],
    [{ value: 38, isLowerBound: true }, null],
    [{ value: 80, isLowerBound: true }, 'good'],
    [{ value: null, isLowerBound: false }, null],
  ])('grades %j against 100 Mbit/s as %s', (speed, expectedGrade) => {
    expect(gradeMeasurement(speed, 100)).toBe(expectedGrade);
  });
});
