import { act, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, pressButton, renderApp } from '@tests/support/render-app';
import {
  getMapShapes,
  openSurveySetup,
  startCoverageSurvey,
  startDriveSurvey,
  startRoomSurvey,
} from '@tests/support/survey-screens';

describe('coverage run', () => {
  it('shows the latency, time and distance', async () => {
    await startCoverageSurvey();
    await advanceTime(9500);
    expect(screen.getByLabelText('Latency: 30 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 0:09')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 11 m')).toBeOnTheScreen();
  });

  it('shows the loss in place of the latency when loss decides the grade', async () => {
    const { probeClient } = await startCoverageSurvey();
    await advanceTime(9000);
    probeClient.setState({ lossPercent: 100 });
    await advanceTime(6000);
    expect(screen.getByLabelText('Latency: 2 of 5 lost')).toBeOnTheScreen();
  });

  it('does not render the map for a tick of the clock', async () => {
    await startCoverageSurvey();
    await advanceTime(4500);
    const shapes = getMapShapes();

    await advanceTime(1000);

    expect(screen.getByLabelText('Time: 0:05')).toBeOnTheScreen();
    expect(getMapShapes()).toBe(shapes);
  });

  it('counts going offline as a weak spot', async () => {
    const { networkMonitor } = await startCoverageSurvey();
    await advanceTime(3000);
    act(() => networkMonitor.setNetworkType('none'));
    await advanceTime(6000);
    expect(screen.getByLabelText('Connection quality: Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weak spots: 1')).toBeOnTheScreen();
  });

  it('says that it is waiting for GPS', async () => {
    const { locationProvider } = await startCoverageSurvey();
    await advanceTime(1000);
    locationProvider.setState({ hasReception: false });
    await advanceTime(13_000);
    expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it.each([
    ['servicesOff', 'Location is switched off', 'Open settings'],
    ['denied', 'Location isn’t allowed', 'Open settings'],
    ['notAsked', 'Location permission expired', 'Allow location'],
  ] as const)('names the cause and the fix when access becomes %s', async (access, title, name) => {
    const { locationProvider } = await startCoverageSurvey();
    locationProvider.setState({ access });
    await advanceTime(13_000);
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for GPS')).toBeNull();
  });

  it('records positions again once an expired permission is renewed', async () => {
    const { locationProvider, surveyStore } = await startCoverageSurvey();
    locationProvider.setState({ access: 'notAsked' });
    await advanceTime(13_000);
    await screen.findByText('Location permission expired');
    await pressButton('Allow location');
    await advanceTime(10_000);
    expect(surveyStore.getState().run?.events.at(-1)).toMatchObject({ lat: expect.any(Number) });
  });

  it('says to sign in behind a captive portal', async () => {
    const services = createFakeServices();
    services.probeClient.setState({ response: 'captivePortal' });
    await startCoverageSurvey(services);
    await advanceTime(6000);
    expect(screen.getByText('You may need to sign in to this network')).toBeOnTheScreen();
  });

  it('gives no grade for an error of the probe service', async () => {
    const { probeClient } = await startCoverageSurvey();
    await advanceTime(3000);
    probeClient.setState({ response: 'serviceError' });
    await advanceTime(2000);
    expect(screen.getByText('Our test service has a problem')).toBeOnTheScreen();
    expect(screen.getByLabelText('Connection quality: No grade')).toBeOnTheScreen();
  });

  it('stops the time while paused', async () => {
    await startCoverageSurvey();
    await advanceTime(3500);
    await pressButton('Pause');
    await advanceTime(5000);
    expect(screen.getByLabelText('Time: 0:03')).toBeOnTheScreen();
  });

  it('keeps recording after Back, and the hub returns to it', async () => {
    await startCoverageSurvey();
    await pressButton('Back');
    await advanceTime(6500);
    await pressButton('Return to survey');
    expect(screen.getByLabelText('Time: 0:06')).toBeOnTheScreen();
  });

  it('stays open when full storage prevents saving', async () => {
    const { fileStore } = await startCoverageSurvey();
    await advanceTime(3000);
    fileStore.setDiskFull(true);
    await pressButton('Stop');
    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  });

  it('says that a survey was saved at the time limit', async () => {
    const { surveyStore } = await startCoverageSurvey();
    const { testId } = surveyStore.getState().run!;
    await act(async () => {
      surveyStore.getState().stopSurvey();
      surveyStore.setState({ finishedRun: { testId, reason: 'timeLimit' } });
    });
    expect(await screen.findByText('The survey reached 24 hours and was saved.')).toBeOnTheScreen();
  });

  it('opens by itself after a crash', async () => {
    const { fileStore } = await startCoverageSurvey();
    await advanceTime(5000);
    screen.unmount();
    jest.clearAllTimers();

    await renderApp({ ...createFakeServices(), fileStore });

    expect(await screen.findByText('Survey recovered')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 0:06')).toBeOnTheScreen();
  });
});

describe('drive run', () => {
  it('lets the screen rotate', async () => {
    await startDriveSurvey('Quality only');
    expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.screenOrientation).toBe(
      'default',
    );
  });

  async function recordFirstSpeedSample() {
    const services = createFakeServices();
    const server = addFakeIperf3Server(
      services.sockets,
      services.serverDirectory.bundledServers[0]!,
    );
    Object.assign(server.behavior, { downMbps: 8, upMbps: 2 });
    const phone = await startDriveSurvey('Speed every 30 s', services);
    await advanceTime(8000);
    return phone;
  }

  it('shows the last speed sample', async () => {
    await recordFirstSpeedSample();
    expect(screen.getByLabelText('Download, Mbit/s: 8.00')).toBeOnTheScreen();
  });

  it('keeps the last speed, with its age, in a dead zone', async () => {
    const { networkMonitor } = await recordFirstSpeedSample();
    act(() => networkMonitor.setNetworkType('none'));
    await advanceTime(25_000);
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Download, Mbit/s: 8.00')).toBeOnTheScreen();
    expect(screen.getByText('Measured 33 s ago')).toBeOnTheScreen();
  });

  it('stops saying "No connection" once probes get replies', async () => {
    const { networkMonitor } = await recordFirstSpeedSample();
    act(() => networkMonitor.setNetworkType('none'));
    await advanceTime(25_000);
    act(() => networkMonitor.setNetworkType('cellular'));
    await advanceTime(3000);
    expect(screen.queryByText('No connection')).toBeNull();
  });

  it('says why a speed sample failed', async () => {
    await startDriveSurvey('Speed every 30 s');
    await advanceTime(12_000);
    expect(screen.getByText('The server refused the test')).toBeOnTheScreen();
  });

  it('says that the video is stalling', async () => {
    const { videoPlayer } = await startDriveSurvey('Streaming');
    await advanceTime(3000);
    act(() => videoPlayer.setState({ condition: 'throttled' }));
    await advanceTime(1000);
    expect(screen.getByLabelText('Video: Stalling')).toBeOnTheScreen();
  });

  it('shows quality once the data limit is reached', async () => {
    const { settingsStore, networkMonitor } = await openSurveySetup('Drive');
    act(() =>
      settingsStore
        .getState()
        .updateSettings({ driveMode: 'stream', cellularLimitBytes: 1_000_000 }),
    );
    await pressButton('Start');
    await pressButton('Start drive');
    act(() => networkMonitor.setNetworkType('cellular'));
    await advanceTime(8000);
    expect(screen.getByText('Data limit reached')).toBeOnTheScreen();
    expect(screen.getByLabelText('Latency, ms: 30')).toBeOnTheScreen();
  });
});

describe('room run', () => {
  it('shows "No reply" as the worst of five replies and five lost probes', async () => {
    const { probeClient } = await startRoomSurvey('Kitchen');
    await advanceTime(9000);
    probeClient.setState({ lossPercent: 100 });
    await advanceTime(12_000);
    expect(screen.getByLabelText('Worst: Poor, No reply')).toBeOnTheScreen();
    expect(screen.getByText('No reply: 5 of 10')).toBeOnTheScreen();
  });

  it.each([
    [20_000, /Walk slowly around for 30 s/],
    [31_000, /Long enough to compare/],
  ])('after %d ms says %s', async (durationMs, expectedText) => {
    await startRoomSurvey('Kitchen');
    await advanceTime(durationMs);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that Wi-Fi was lost', async () => {
    const { networkMonitor } = await startRoomSurvey('Kitchen');
    await advanceTime(3000);
    act(() => networkMonitor.setNetworkType('cellular'));
    await advanceTime(2000);
    expect(screen.getByText('Wi-Fi lost here')).toBeOnTheScreen();
  });

  it('leads to its site from the hub once finished', async () => {
    await startRoomSurvey('Kitchen');
    await advanceTime(12_000);
    await pressButton('Finish');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^Home/ })).toBeOnTheScreen();
  });
});
