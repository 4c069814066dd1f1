import type { Locale } from '@/modules/device/device-state';
import type { Server } from '@/modules/model/server';

/** The area is the part of an IANA time zone name before the slash. */
const CONTINENTS_BY_TIME_ZONE_AREA: Record<string, string[]> = {
  Africa: ['Africa'],
  America: ['North America', 'South America'],
  Arctic: ['Europe'],
  Asia: ['Asia'],
  Atlantic: ['Europe', 'North America'],
  Australia: ['Oceania'],
  Europe: ['Europe'],
  Indian: ['Africa', 'Asia'],
  Pacific: ['Oceania'],
};

type LocaleHints = Pick<Locale, 'regionCode' | 'timeZone'>;

function filterByRegion(servers: readonly Server[], { regionCode }: LocaleHints): Server[] {
  return servers.filter((server) => regionCode !== null && server.countryCode === regionCode);
}

function filterByContinent(servers: readonly Server[], { timeZone }: LocaleHints): Server[] {
  const continents = CONTINENTS_BY_TIME_ZONE_AREA[timeZone?.split('/')[0] ?? ''] ?? [];
  return servers.filter(({ continent }) => continent !== null && continents.includes(continent));
}

/** Puts the phone's region first, then its time zone's continent. Needs no location access. */
export function sortByProximity(servers: readonly Server[], locale: LocaleHints): Server[] {
  return [
    ...new Set([
      ...filterByRegion(servers, locale),
      ...filterByContinent(servers, locale),
      ...servers,
    ]),
  ];
}

/**
 * Returns the servers in the phone's region, else on its time zone's continent, else all of them.
 * A region on another continent than the time zone, as on a trip abroad, yields both groups.
 */
export function listNearbyServers(servers: readonly Server[], locale: LocaleHints): Server[] {
  const regionServers = filterByRegion(servers, locale);
  const continentServers = filterByContinent(servers, locale);
  if (regionServers.some((server) => continentServers.includes(server))) return regionServers;

  const nearbyServers = [...regionServers, ...continentServers];
  return nearbyServers.length > 0 ? nearbyServers : [...servers];
}
