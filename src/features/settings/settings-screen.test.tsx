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

describe('Help', () => {
  it('opens the setup of the survey that answers a question', async () => {
    await renderSettings();
    await pressButton(/^Help/);
    await pressButton(/Where does it cut out on the road/);
    expect(screen.getByRole('radio', { name: /Streaming/ })).toBeOnTheScreen();
  });

  it('opens the Speed tab for the question about speed', async () => {
    await renderSettings();
    await pressButton(/^Help/);
    await pressButton(/How fast is it/);
    expect(screen.getByRole('tab', { name: 'Speed' })).toBeSelected();
  });

  it('copies the command that starts a server', async () => {
    const { clipboard } = await renderSettings();
    await pressButton(/^Help/);
    await pressButton('Copy command');
    expect(await clipboard.readText()).toBe('iperf3 -s');
  });

  it('opens the server form', async () => {
    await renderSettings();
    await pressButton(/^Help/);
    await pressButton('Add server');
    expect(screen.getByLabelText('Host')).toBeOnTheScreen();
  });
});

describe('Privacy', () => {
  it('says what leaves the phone', async () => {
    await renderSettings();
    await pressButton(/^Privacy/);
    expect(screen.getByText('Your tests, if you sign in')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version', async () => {
    await renderSettings();
    await pressButton(/About Wayping/);
    expect(screen.getByText('Version 1.1.0')).toBeOnTheScreen();
  });

  it('opens a credit in the browser', async () => {
    const { linkOpener } = await renderSettings();
    await pressButton(/About Wayping/);
    await pressButton(/Public iperf3 servers/);
    expect(linkOpener.openedUrls).toEqual(['https://github.com/R0GGER/public-iperf3-servers']);
  });
});
