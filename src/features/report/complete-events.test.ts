import { createTimeSlicer } from '@/lib/utils/time-slicer';
import { createStores, launchApp } from '@/modules/app/stores';
import { replaceEventFile } from '@/modules/history/event-files';
import { launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { buildSamples } from '@tests/support/sync-phone';

import { readCompleteEvents } from './complete-events';

describe('readCompleteEvents', () => {
  it('restores missing events from the account', async () => {
    jest.useRealTimers();
    const { services, getTest } = (await launchPairWithSyncedTest()).phoneA;
    replaceEventFile(services.fileStore, getTest('walk'), buildSamples(1));
    const stores = createStores(services);
    await launchApp(services, stores);
    await new Promise(setImmediate);
    const context = { services, stores, timeSlicer: createTimeSlicer(services.clock) };

    expect(await readCompleteEvents(context, getTest('walk'))).toEqual(buildSamples(3));
  });
});
