import { BUILT_IN_SERVERS } from './built-in-servers';
import { listNearbyServers, sortByProximity } from './server-proximity';

function listNearbyCountries(regionCode: string | null, timeZone: string | null) {
  const servers = listNearbyServers(BUILT_IN_SERVERS, { regionCode, timeZone });
  return [...new Set(servers.map((server) => server.countryCode))];
}

describe('listNearbyServers', () => {
  it('lists the servers in the region of the phone', () => {
    expect(listNearbyCountries('DE', 'Europe/Berlin')).toEqual(['DE']);
  });

  it('uses the continent of the time zone when the region has no server', () => {
    expect(listNearbyCountries('NG', 'Africa/Lagos')).toEqual(['MU', 'ZA', 'KE']);
  });

  it('covers both Americas for an American time zone', () => {
    expect(listNearbyCountries('BR', 'America/Sao_Paulo')).toEqual(['US', 'CA', 'PA', 'CL', 'EC']);
  });

  it('adds the continent of the time zone when the region is on another one', () => {
    expect(listNearbyCountries('GB', 'Australia/Sydney')).toEqual(['GB', 'AU', 'NZ', 'NC']);
  });

  it('lists every server without a usable hint', () => {
    expect(listNearbyServers(BUILT_IN_SERVERS, { regionCode: null, timeZone: 'UTC' })).toEqual(
      BUILT_IN_SERVERS,
    );
  });
});

describe('sortByProximity', () => {
  const sortedServers = sortByProximity(BUILT_IN_SERVERS, {
    regionCode: 'NZ',
    timeZone: 'Pacific/Auckland',
  });

  it('puts the region before the rest of its continent', () => {
    expect(sortedServers.slice(0, 4).map(({ city }) => city)).toEqual([
      'Auckland',
      'Sydney',
      'Sydney',
      'Noumea',
    ]);
  });

  it('keeps every server once', () => {
    expect(sortedServers).toHaveLength(BUILT_IN_SERVERS.length);
  });
});
