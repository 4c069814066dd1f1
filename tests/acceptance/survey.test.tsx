import { act, screen } from '@testing-library/react-native';

import { lightTheme } from '@/components/ui/theme';
import { readEvents } from '@/modules/history/event-files';
import { filterEvents } from '@/modules/model/test-event';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, openTab, pressButton } from '@tests/support/render-app';
import {
  getMapLabels,
  getMapShapes,
  openSurveySetup,
  startCoverageSurvey,
  startDriveSurvey,
  startRoomSurvey,
} from '@tests/support/survey-screens';

it('acceptance check 5: denied location shows the permission message and disables Start', async () => {
  const services = createFakeServices();
  services.locationProvider.setState({ access: 'denied' });

  await openSurveySetup('Coverage', services);

  expect(screen.getByText('Location is needed to place results on the route')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

describe('acceptance check 6: locking the phone during a survey', () => {
  beforeEach(async () => {
    const { visibilityMonitor } = await startCoverageSurvey();
    await advanceTime(10_500);
    act(() => visibilityMonitor.setState('background'));
    await advanceTime(10_000);
    act(() => visibilityMonitor.setState('foreground'));
  });

  it('pauses the survey', () => {
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('excludes the pause from the time after Resume', async () => {
    await pressButton('Resume');
    await advanceTime(5000);

    expect(screen.getByLabelText(/^Time: 0:1[45]$/)).toBeOnTheScreen();
  });

  it('leaves a dashed gap in the route after Resume', async () => {
    await pressButton('Resume');
    await advanceTime(5000);

    expect(getMapShapes()).toContainEqual(expect.objectContaining({ isDashed: true }));
  });
});

it('acceptance check 7: 200 ms probes show a poor badge and a poor route', async () => {
  const services = createFakeServices();
  services.probeClient.setState({ delayMs: 200 });

  await startCoverageSurvey(services);
  await advanceTime(12_000);

  expect(screen.getByLabelText('Connection quality: Poor')).toBeOnTheScreen();
  expect(getMapShapes().filter(({ kind }) => kind === 'polyline')).toMatchObject([
    { color: lightTheme.tones.poor.fill, isDashed: false },
  ]);
});

it('acceptance check 8: two minutes of speed mode put four speed samples on the route', async () => {
  const services = createFakeServices();
  const server = addFakeIperf3Server(services.sockets, services.serverDirectory.bundledServers[0]!);
  Object.assign(server.behavior, { downMbps: 8, upMbps: 2 });

  await startDriveSurvey('Speed every 30 s', services);
  await advanceTime(120_000);
  await pressButton('Stop');

  expect(await screen.findByRole('heading', { name: '4 speed samples' })).toBeOnTheScreen();
  expect(getMapLabels().map(Number)).toEqual(Array(4).fill(expect.closeTo(8, 0)));
});

it('acceptance check 9: throttling the stream for 1 s logs one stall with a position', async () => {
  const { videoPlayer, fileStore, surveyStore } = await startDriveSurvey('Streaming');
  await advanceTime(5000);

  act(() => videoPlayer.setState({ condition: 'throttled' }));
  await advanceTime(1000);
  act(() => videoPlayer.setState({ condition: 'normal' }));
  await advanceTime(3000);
  await pressButton('Stop');

  expect(await screen.findByLabelText('Stalls: 1')).toBeOnTheScreen();
  const events = await readEvents(fileStore, surveyStore.getState().finishedRun!.testId);
  expect(filterEvents(events, 'stall')).toMatchObject([
    { durationMs: 1000, lat: expect.closeTo(52.3706, 3), lon: expect.closeTo(4.89, 2) },
  ]);
});

describe('acceptance check 10: a room survey', () => {
  beforeEach(async () => {
    const { probeClient } = await startRoomSurvey('Kitchen');
    for (const delayMs of [30, 200, 90]) {
      probeClient.setState({ delayMs });
      await advanceTime(12_000);
    }
  });

  it('shows the current grade', () => {
    expect(screen.getByLabelText('Connection quality: Fair')).toBeOnTheScreen();
  });

  it('shows the last, best and worst grade when finished', async () => {
    await pressButton('Finish');

    expect(await screen.findByLabelText('Last: Fair, 90 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best: Good, 30 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Worst: Poor, 200 ms')).toBeOnTheScreen();
  });

  it('is saved under its spot name', async () => {
    await pressButton('Finish');
    await pressButton('Back');
    await openTab('History');

    expect(await screen.findByRole('button', { name: /^Kitchen/ })).toBeOnTheScreen();
  });
});
