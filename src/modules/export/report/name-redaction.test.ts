import { createNameRedactor } from './name-redaction';

describe('createNameRedactor', () => {
  it.each(['Café_5G', 'cafe 5g', 'Kitchen on CAFE-5G'])('redacts %s', (name) => {
    expect(createNameRedactor(['Café_5G']).isRedacted(name)).toBe(true);
  });

  it('keeps a word that contains a two-letter network name', () => {
    expect(createNameRedactor(['EE']).isRedacted('High Street')).toBe(false);
  });

  it('gives equal names the same alias, and others another', () => {
    const { redactName } = createNameRedactor(['EE', 'O2']);

    expect(['EE', 'O2', 'ee'].map((name) => redactName(name, 'Carrier'))).toEqual([
      'Carrier 1',
      'Carrier 2',
      'Carrier 1',
    ]);
  });
});
