import { act, screen } from '@testing-library/react-native';

import { buildTest } from '@dev/sample-data/record-builders';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import {
  advanceTime,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '@tests/support/render-app';
import { storeTest } from '@tests/support/store-test';
import { buildDriveRequest } from '@tests/support/survey-phone';

async function renderSettings(test = buildTest()) {
  const services = createFakeServices();
  storeTest(services.fileStore, test);
  await renderApp(services);
  await openTab('Settings');
  return services;
}

describe('Settings', () => {
  it('applies the chosen units to other screens', async () => {
    await renderSettings();
    await pressRadio('MB/s');
    await openTab('Speed');
    expect(screen.getByLabelText('Last download: 12.5 MB/s')).toBeOnTheScreen();
  });

  it('shows the cellular data of this month', async () => {
    await renderSettings(buildTest({ startedAt: Date.now(), cellularBytesUsed: 1_400_000_000 }));
    expect(screen.getByText('1.4 GB')).toBeOnTheScreen();
  });

  it('resets the cellular data when the month changes', async () => {
    await renderSettings(buildTest({ startedAt: Date.now(), cellularBytesUsed: 1_400_000_000 }));
    jest.setSystemTime(Date.now() + 32 * 86_400_000);
    await advanceTime(60_000);
    expect(screen.queryByText('1.4 GB')).not.toBeOnTheScreen();
  });

  it('includes the cellular data of a drive in progress', async () => {
    const services = createFakeServices();
    services.networkMonitor.setNetworkType('cellular');
    const { surveyStore } = await renderApp(services);
    await openTab('Settings');
    await act(() => surveyStore.getState().startSurvey(buildDriveRequest({ driveMode: 'stream' })));
    await advanceTime(30_000);
    expect(screen.getByText(/^1\d MB$/)).toBeOnTheScreen();
  });

  it('shows the grade thresholds', async () => {
    await renderSettings();
    expect(screen.getByText('Under 60 ms')).toBeOnTheScreen();
    expect(screen.getByText('60–150 ms')).toBeOnTheScreen();
    expect(screen.getByText('Over 150 ms')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version', async () => {
    await renderSettings();
    await pressButton(/About Wayping/);
    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  it('opens a credit in the browser', async () => {
    const { linkOpener } = await renderSettings();
    await pressButton(/About Wayping/);
    await pressButton(/Public iperf3 servers/);
    expect(linkOpener.openedUrls).toEqual(['https://github.com/R0GGER/public-iperf3-servers']);
  });
});
