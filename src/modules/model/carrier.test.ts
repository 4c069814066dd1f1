import { getNetworkName, getTestCarrier, isSameCarrier, listCarriers } from './carrier';

function buildNetwork(carrierOrSsid, chosenCarrier = null, networkType = 'cellular') {
  return { networkType, carrierOrSsid, chosenCarrier };
}

describe('getTestCarrier', () => {
  it('returns the reported name without a choice', () => {
    expect(getTestCarrier(buildNetwork('Alpha'))).toBe('Alpha');
  });

  it('prefers the chosen name', () => {
    expect(getTestCarrier(buildNetwork('Alpha', 'Beta'))).toBe('Beta');
  });

  it('never returns a Wi-Fi name', () => {
    expect(getTestCarrier(buildNetwork('Home', null, 'wifi'))).toBeNull();
  });
});

describe('getNetworkName', () => {
  it('ignores the chosen carrier on Wi-Fi', () => {
    expect(getNetworkName(buildNetwork('Home', 'Beta', 'wifi'))).toBe('Home');
  });
});

describe('isSameCarrier', () => {
  it.each(['ALPHA MOBILE', ' alpha  mobile ', 'AlphaMobile', 'Alpha\u00a0Mobile'])(
    'matches %j with "Alpha Mobile"',
    (name) => {
      expect(isSameCarrier(name, 'Alpha Mobile')).toBe(true);
    },
  );

  it('does not match an unknown carrier with a known one', () => {
    expect(isSameCarrier(null, 'Alpha')).toBe(false);
  });
});

describe('listCarriers', () => {
  it('lists each carrier in its first spelling', () => {
    const tests = ['Beta', null, 'Alpha', 'BETA'].map((name) => buildNetwork(name));
    expect(listCarriers(tests)).toEqual(['Beta', 'Alpha']);
  });
});
