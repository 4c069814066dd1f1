export type Locale = {
  /** BCP 47, such as `pt-BR`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** IANA name, such as `Europe/Amsterdam`. */
  timeZone: string | null;
  uses24HourClock: boolean;
  usesMiles: boolean;
};
