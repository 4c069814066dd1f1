import { preventUnitWrapping } from './typography';

describe('preventUnitWrapping', () => {
  it('joins every number to its unit', () => {
    expect(preventUnitWrapping('2.5 Mbit/s for 4 min 58 s.')).toBe(
      '2.5\u00A0Mbit/s for 4\u00A0min 58\u00A0s.',
    );
  });

  it('leaves a word that starts like a unit', () => {
    expect(preventUnitWrapping('3 stalls')).toBe('3 stalls');
  });
});
