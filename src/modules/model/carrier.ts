import { createComparisonKey } from '@/lib/utils/text';

import type { NetworkState } from './network';
import { isRouteSurvey, type Test } from './test-record';

export type TestNetwork = Pick<Test, 'networkType' | 'carrierOrSsid' | 'chosenCarrier'>;

/** A walk or drive can measure cellular even if most of it was on another network. */
export function canHaveCarrier(test: Test): boolean {
  return test.networkType === 'cellular' || (isRouteSurvey(test) && test.cellularBytesUsed > 0);
}

/** The user's choice wins over the name that the phone reported. Null when neither exists. */
export function getTestCarrier(test: TestNetwork): string | null {
  return test.chosenCarrier ?? (test.networkType === 'cellular' ? test.carrierOrSsid : null);
}

/** Returns the carrier of a test that would start on `network`. */
export function getCurrentCarrier(
  { type, carrierOrSsid }: NetworkState,
  chosenCarrier: string | null,
): string | null {
  return getTestCarrier({ networkType: type, carrierOrSsid, chosenCarrier });
}

/** Returns the carrier of a cellular test, and the Wi-Fi name of a Wi-Fi test. */
export function getNetworkName(test: TestNetwork): string | null {
  return test.networkType === 'cellular' ? getTestCarrier(test) : test.carrierOrSsid;
}

/** Returns a key that is equal for names that differ only in case, accents or spaces. */
export function getCarrierKey(carrier: string): string {
  return createComparisonKey(carrier).replaceAll(' ', '');
}

/** An unknown carrier equals only another unknown one. */
export function isSameCarrier(first: string | null, second: string | null): boolean {
  if (first === null || second === null) return first === second;
  return getCarrierKey(first) === getCarrierKey(second);
}

/** Returns null unless both tests ran on cellular, each on another known carrier. */
export function getDifferentCarriers(
  beforeTest: TestNetwork,
  afterTest: TestNetwork,
): { before: string; after: string } | null {
  if (beforeTest.networkType !== 'cellular' || afterTest.networkType !== 'cellular') return null;
  const before = getTestCarrier(beforeTest);
  const after = getTestCarrier(afterTest);
  return before === null || after === null || isSameCarrier(before, after)
    ? null
    : { before, after };
}

/** Returns each known carrier once, in the order and spelling of its first test. */
export function listCarriers(tests: readonly TestNetwork[]): string[] {
  const names = new Set(tests.flatMap((test) => getTestCarrier(test) ?? []));
  return [...names].filter(
    (name, index, allNames) => allNames.findIndex((other) => isSameCarrier(name, other)) === index,
  );
}
