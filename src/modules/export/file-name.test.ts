import { createFileName } from './file-name';

const TIMESTAMP = new Date(2026, 5, 15, 14, 30).getTime();

describe('createFileName', () => {
  it.each([
    ['Canal walk', 'Wayping-Canal-walk-2026-06-15-1430.csv'],
    ['Sala, "São João" 客厅', 'Wayping-Sala-São-João-客厅-2026-06-15-1430.csv'],
    ['=1+1', 'Wayping-1-1-2026-06-15-1430.csv'],
    ['</name>&', 'Wayping-name-2026-06-15-1430.csv'],
    ['../x', 'Wayping-x-2026-06-15-1430.csv'],
    ['[a|b]^\\\u0000\u202e', 'Wayping-a-b-2026-06-15-1430.csv'],
    ['🏠', 'Wayping-2026-06-15-1430.csv'],
  ])('keeps only the words of %j', (title, expectedFileName) => {
    expect(createFileName(title, TIMESTAMP, 'csv')).toBe(expectedFileName);
  });

  it('stays below 255 bytes for the longest title', () => {
    const fileName = createFileName('客'.repeat(80), TIMESTAMP, 'geojson');
    expect(Buffer.byteLength(fileName)).toBeLessThan(255);
  });
});
