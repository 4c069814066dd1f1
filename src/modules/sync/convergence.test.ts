import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';

import { BackendError } from '@/lib/utils/backend-error';
import { DAY_MS } from '@/lib/utils/durations';
import { listFinishedTests } from '@/modules/history/finished-tests';
import type { TestEvent } from '@/modules/model/test-event';
import type { TestRecord } from '@/modules/model/test-record';
import { START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { createFakeCloudServices } from '@dev/stand-ins/cloud/fake-cloud-services';
import { createFakeNetworkMonitor } from '@dev/stand-ins/fake-network-monitor';
import { launchFakePhonePair } from '@tests/support/fake-phone-pair';
import {
  buildSamples,
  launchSyncPhone,
  type SyncPhone,
  syncPhones,
} from '@tests/support/sync-phone';

const SAMPLE_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 501];
const MAX_TEST_COUNT = 3;

const deliveryArbitrary = fc.oneof(
  { arbitrary: fc.constant('complete'), weight: 8 },
  fc.constant('requestLost'),
  fc.constant('responseLost'),
);

/** One phone acts, and then some of its waiting requests reach the server or fail. */
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  action: fc.oneof(
    { arbitrary: fc.constantFrom('create', 'rename', 'sync'), weight: 3 },
    fc.constantFrom('delete', 'setClock', 'disconnect', 'relaunch'),
  ),
  choiceIndex: fc.nat(SAMPLE_COUNTS.length - 1),
  deliveries: fc.array(deliveryArbitrary, { maxLength: 5 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Delivery = Step['deliveries'][number];

/** Holds every request of `phone` until a step delivers it, so the phones' passes interleave. */
function holdRequests(phone: SyncPhone, heldRequests: ((delivery: Delivery) => void)[]) {
  phone.interceptRequests(async ({ forwardRequest }) => {
    const delivery = await new Promise<Delivery>((resolve) => heldRequests.push(resolve));
    if (delivery === 'complete') return forwardRequest();
    if (delivery === 'responseLost') await forwardRequest();
    throw new BackendError('unreachable');
  });
  return { phone, heldRequests };
}

async function simulateSteps(steps: Step[]) {
  const { phoneA, phoneB, login, cloud, cloudTests } = await launchFakePhonePair();
  const phoneC = await launchSyncPhone(createFakeCloudServices(cloud));
  await phoneC.signIn(login);
  const clients = [phoneA, phoneB, phoneC].map((phone) => holdRequests(phone, []));
  const eventsByTestId = new Map<string, TestEvent[]>();
  const savedVersions: TestRecord[] = [];

  async function performAction({ phoneIndex, action, choiceIndex }: Step, stepIndex: number) {
    const { phone, heldRequests } = clients[phoneIndex]!;
    const tests = listFinishedTests(phone.historyStore.getState().testsById);
    const chosenTest = tests[choiceIndex % tests.length];

    if (action === 'create' && eventsByTestId.size < MAX_TEST_COUNT) {
      const testId = `test-${stepIndex}`;
      eventsByTestId.set(testId, buildSamples(SAMPLE_COUNTS[choiceIndex]!, stepIndex));
      phone.saveSurvey(testId, eventsByTestId.get(testId));
      savedVersions.push(phone.getTest(testId)!);
    } else if (chosenTest !== undefined && (action === 'rename' || action === 'delete')) {
      if (action === 'rename') phone.renameTest(chosenTest.id, `name-${stepIndex}`);
      else phone.deleteTest(chosenTest.id);
      savedVersions.push(phone.getTest(chosenTest.id)!);
    } else if (action === 'setClock') {
      phone.setWallTime(START_TIMESTAMP + (choiceIndex - 4) * DAY_MS);
    } else if (action === 'disconnect') {
      phone.setOnline(false);
    } else if (action === 'relaunch') {
      phone.setOnline(false);
      const services = { ...phone.services, networkMonitor: createFakeNetworkMonitor() };
      const relaunchedPhone = {
        ...(await launchSyncPhone(services)),
        setWallTime: phone.setWallTime,
      };
      clients[phoneIndex] = holdRequests(relaunchedPhone, heldRequests);
    } else {
      void syncPhones(phone);
    }
  }

  for (const [stepIndex, step] of steps.entries()) {
    await performAction(step, stepIndex);
    for (const delivery of step.deliveries) {
      await flushPromises();
      clients[step.phoneIndex]!.heldRequests.shift()?.(delivery);
    }
  }

  for (const { phone, heldRequests } of clients) {
    phone.interceptRequests(null);
    for (const deliverRequest of heldRequests) deliverRequest('complete');
  }
  const phones = clients.map(({ phone }) => phone);
  await syncPhones(...phones, ...phones);
  return { phones, cloudTests, eventsByTestId, savedVersions };
}

/** The versions that may win: the latest ones, and of those the tombstones if there are any. */
function listWinningVersions(versions: TestRecord[]) {
  const latestUpdatedAt = Math.max(...versions.map((version) => version.updatedAt));
  const latestVersions = versions.filter((version) => version.updatedAt === latestUpdatedAt);
  const isDeleted = latestVersions.some((version) => version.deleted);
  return latestVersions
    .filter((version) => version.deleted === isDeleted)
    .map((version) => ({ ...version, syncState: 'synced' }));
}

describe('three phones with random edits, outages and clock skew', () => {
  it.each([1, 2, 3, 4, 5])('converge with every sample intact for seed=%d', async (seed) => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 100, size: 'max' });

    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { phones, cloudTests, eventsByTestId, savedVersions } = await simulateSteps(steps);

      for (const [testId, events] of eventsByTestId) {
        const finalTest = phones[0]!.getTest(testId)!;
        const versions = savedVersions.filter((version) => version.id === testId);
        expect(listWinningVersions(versions)).toContainEqual(finalTest);

        const expectedEvents = finalTest.deleted ? [] : events;
        for (const phone of phones) {
          expect(phone.getTest(testId)).toEqual(finalTest);
          expect(await phone.readEvents(testId)).toEqual(expectedEvents);
        }
        const cloudChunkCount = cloudTests.chunksById.get(testId)?.size ?? 0;
        expect(cloudChunkCount).toBe(Math.ceil(expectedEvents.length / 500));
      }
    });

    await fc.assert(property, { seed, numRuns: 20 });
  });
});
