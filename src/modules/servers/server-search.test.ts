import { BUILT_IN_SERVERS } from './built-in-servers';
import { createServerMatcher } from './server-search';

describe('createServerMatcher', () => {
  it.each([
    [' LONDON ', ['London']],
    ['germany', ['Frankfurt', 'Norderstedt']],
    ['Nouméa', ['Noumea']],
    ['sydney ovh', ['Sydney']],
    ['init7.net', ['Winterthur']],
  ])('finds the servers for %j', (query, expectedCities) => {
    const servers = BUILT_IN_SERVERS.filter(createServerMatcher(query));
    expect(servers.map(({ city }) => city)).toEqual(expectedCities);
  });
});
