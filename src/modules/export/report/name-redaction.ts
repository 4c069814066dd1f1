import { createComparisonKey } from '@/lib/utils/text';
import type { Test } from '@/modules/model/test-record';
import type { SiteGroup } from '@/modules/sites/site-groups';

/** A shorter network name occurs inside ordinary words, so only a whole name matches it. */
const MIN_SUBSTRING_LENGTH = 3;

export const FLOOR_ALIAS_PREFIX = 'Unnamed floor';

export type NameRedactor = {
  /** Whether `name` contains a network's name, regardless of case, accents and separators. */
  isRedacted: (name: string) => boolean;
  /** Returns `name`, or a numbered alias such as "Carrier 1" that is the same for equal names. */
  redactName: (name: string, aliasPrefix: string) => string;
};

function createMatchKey(name: string): string {
  return createComparisonKey(name).replace(/[\s_.-]/g, '');
}

export function listNetworkNames(tests: readonly Test[], group?: SiteGroup): string[] {
  const names = tests.flatMap(({ carrierOrSsid, chosenCarrier }) => [carrierOrSsid, chosenCarrier]);
  const wifiNames = group?.kind === 'site' ? group.site.wifiNames : [];
  return [...new Set([...names, ...wifiNames])].filter((name) => name !== null);
}

export function createNameRedactor(networkNames: readonly string[]): NameRedactor {
  const networkKeys = networkNames.map(createMatchKey);
  const keysByPrefix = new Map<string, string[]>();

  function isRedacted(name: string): boolean {
    const key = createMatchKey(name);
    return networkKeys.some((networkKey) =>
      networkKey.length < MIN_SUBSTRING_LENGTH ? key === networkKey : key.includes(networkKey),
    );
  }

  function redactName(name: string, aliasPrefix: string): string {
    if (!isRedacted(name)) return name;

    const key = createComparisonKey(name);
    const keys = keysByPrefix.get(aliasPrefix) ?? [];
    if (!keys.includes(key)) keys.push(key);
    keysByPrefix.set(aliasPrefix, keys);
    return `${aliasPrefix} ${keys.indexOf(key) + 1}`;
  }

  return { isRedacted, redactName };
}

/** Redacts the names that a conclusion can quote. Call it before the analysis. */
export function redactTest<Variant extends Test>(test: Variant, redactor: NameRedactor): Variant {
  const { redactName } = redactor;
  return {
    ...test,
    name: test.name !== null && redactor.isRedacted(test.name) ? null : test.name,
    ...(test.type === 'room' && {
      roomSummary: {
        ...test.roomSummary,
        spotName: redactName(test.roomSummary.spotName, 'Unnamed room'),
      },
    }),
    ...(test.type === 'floorPlan' && {
      floorPlanSummary: {
        ...test.floorPlanSummary,
        floorName: redactName(test.floorPlanSummary.floorName, FLOOR_ALIAS_PREFIX),
      },
    }),
  };
}
