import { createFakeCloud, ensureCollection } from '@dev/stand-ins/cloud/fake-cloud';
import { createFakeCloudServices } from '@dev/stand-ins/cloud/fake-cloud-services';
import type { FakeServices } from '@dev/stand-ins/fake-services';

import { launchPhonePair, syncPhones } from './sync-phone';

/** Launches two phones on one fake cloud. `cloudTests` is their account's tests in it. */
export async function launchFakePhonePair(overrides: Partial<FakeServices> = {}) {
  const cloud = createFakeCloud();
  const pair = await launchPhonePair(() => ({ ...createFakeCloudServices(cloud), ...overrides }));
  return {
    ...pair,
    cloud,
    cloudTests: ensureCollection(cloud.dataByUserId.get(pair.login.userId)!, 'tests'),
  };
}

/** Both phones have the survey `walk`. */
export async function launchPairWithSyncedTest() {
  const pair = await launchFakePhonePair();
  pair.phoneA.saveSurvey('walk');
  await syncPhones(pair.phoneA, pair.phoneB);
  return pair;
}
