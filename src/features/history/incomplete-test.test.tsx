import { act, screen } from '@testing-library/react-native';

import { readEvents, replaceEventFile } from '@/modules/history/event-files';
import { createUniqueCredentials } from '@dev/emulators/test-login';
import { buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, openTab, pressButton, renderApp } from '@tests/support/render-app';
import { storeTest } from '@tests/support/store-test';
import { buildSamples } from '@tests/support/sync-phone';

const WALK = buildTest({
  type: 'coverage',
  name: 'Canal walk',
  surveySummary: buildSurveySummary({ probeCount: 300 }),
});

/** The account receives `uploadedCount` samples, and 155 remain on the phone. */
async function renderHistoryWithCutWalk(uploadedCount: number) {
  const services = createFakeServices();
  storeTest(services.fileStore, WALK, buildSamples(uploadedCount));
  const { accountStore } = await renderApp(services);
  await act(() => accountStore.getState().createAccount(createUniqueCredentials()));
  await advanceTime(1000);
  replaceEventFile(services.fileStore, WALK, buildSamples(155));
  await openTab('History');
  return services;
}

async function openWalk() {
  await pressButton(/^Canal walk/);
  await screen.findByRole('button', { name: 'More actions' });
  await advanceTime(1000);
}

describe('a test with missing events', () => {
  it('is restored from its account when it opens', async () => {
    const { fileStore } = await renderHistoryWithCutWalk(300);
    await openWalk();
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(await readEvents(fileStore, WALK.id)).toHaveLength(300);
  });

  it('is called incomplete when its account has no more', async () => {
    await renderHistoryWithCutWalk(155);
    await openWalk();
    expect(screen.getByText(/^155 of its 300 checks remain.*no other copy/)).toBeOnTheScreen();
    expect(screen.getByText('Synced, incomplete')).toBeOnTheScreen();
  });

  it('is restored once the phone is online again', async () => {
    const { networkMonitor } = await renderHistoryWithCutWalk(300);
    await act(async () => networkMonitor.setNetworkType('none'));
    await openWalk();
    expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();

    await act(async () => networkMonitor.setNetworkType('wifi'));

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('offers a retry after a failed request', async () => {
    const { syncBackend } = await renderHistoryWithCutWalk(300);
    jest.spyOn(syncBackend, 'readChunk').mockRejectedValueOnce(new Error('UNAVAILABLE'));
    await openWalk();
    await pressButton('Try again');
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});
