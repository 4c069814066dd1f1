import { createSearchMatcher } from '@/lib/utils/text';
import type { Server } from '@/modules/model/server';

/** The countries of the built-in servers. Hermes has no `Intl.DisplayNames`. */
const SEARCH_TERMS_BY_COUNTRY_CODE: Record<string, string> = {
  AU: 'Australia',
  CA: 'Canada',
  CH: 'Switzerland',
  CL: 'Chile',
  DE: 'Germany',
  DK: 'Denmark',
  EC: 'Ecuador',
  FR: 'France',
  GB: 'United Kingdom UK Britain England',
  JP: 'Japan',
  KE: 'Kenya',
  MU: 'Mauritius',
  NC: 'New Caledonia',
  NL: 'Netherlands',
  NZ: 'New Zealand',
  US: 'United States USA',
  UZ: 'Uzbekistan',
  ZA: 'South Africa',
};

/** Returns a predicate that matches `query` against a server's name, host and location. */
export function createServerMatcher(query: string): (server: Server) => boolean {
  const matchesQuery = createSearchMatcher(query);
  return ({ name, host, city, countryCode, continent }) => {
    const country = SEARCH_TERMS_BY_COUNTRY_CODE[countryCode ?? ''];
    return matchesQuery([name, host, city, country, continent].join(' '));
  };
}
