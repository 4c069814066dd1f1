import { formatIsoTime } from './iso-time';

describe('formatIsoTime', () => {
  it.each([
    [0, '2026-06-15T01:00:00.250+00:00'],
    [-345, '2026-06-15T06:45:00.250+05:45'],
    [150, '2026-06-14T22:30:00.250-02:30'],
  ])('writes the local time %d minutes behind UTC', (offsetMinutes, expectedText) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(offsetMinutes);
    expect(formatIsoTime(Date.UTC(2026, 5, 15, 1, 0, 0, 250))).toBe(expectedText);
  });
});
