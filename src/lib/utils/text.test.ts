import {
  collapseWhitespace,
  createComparisonKey,
  createSearchMatcher,
  normalizeCharacters,
} from './text';

describe('collapseWhitespace', () => {
  it('removes outer and repeated white space', () => {
    expect(collapseWhitespace('  Living \t\u00a0room\n')).toBe('Living room');
  });
});

describe('normalizeCharacters', () => {
  it('removes the direction isolates around pasted text', () => {
    expect(normalizeCharacters('\u2068user@example.com\u2069')).toBe('user@example.com');
  });
});

describe('createComparisonKey', () => {
  it('ignores invisible characters', () => {
    expect(createComparisonKey('\u200e Kit\u00adchen')).toBe('kitchen');
  });

  it('ignores case and accents', () => {
    expect(createComparisonKey('São JOÃO')).toBe('sao joao');
  });

  it('treats a typographic apostrophe as a plain one', () => {
    expect(createComparisonKey('Children’s room')).toBe("children's room");
  });
});

describe('createSearchMatcher', () => {
  it('matches words in any order', () => {
    expect(createSearchMatcher('walk canal')('Canal walk')).toBe(true);
  });

  it('requires every word', () => {
    expect(createSearchMatcher('canal drive')('Canal walk')).toBe(false);
  });

  it('matches any text for a blank query', () => {
    expect(createSearchMatcher('  ')('Canal walk')).toBe(true);
  });
});
