import { act, screen } from '@testing-library/react-native';

import { buildSpeedResult, buildTest } from '@dev/sample-data/record-builders';
import { APP_SETTINGS_URL, LOCATION_SETTINGS_URL } from '@dev/stand-ins/fake-device-actions';
import type { FakeLocationState } from '@dev/stand-ins/fake-location-provider';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, enterText, pressButton, pressRadio } from '@tests/support/render-app';
import { storeTest } from '@tests/support/store-test';
import {
  openSurveySetup,
  startCoverageSurvey,
  startDriveSurvey,
  startRoomSurvey,
} from '@tests/support/survey-screens';

function createServicesWithLocation(locationState: Partial<FakeLocationState>) {
  const services = createFakeServices();
  services.locationProvider.setState(locationState);
  return services;
}

function createCellularServices() {
  const services = createFakeServices();
  services.networkMonitor.setNetworkType('cellular');
  return services;
}

function getStartButton() {
  return screen.getByRole('button', { name: 'Start' });
}

describe('survey setup', () => {
  it.each(['Drive', 'Room'])('blocks %s when location is denied', async (surveyLabel) => {
    await openSurveySetup(surveyLabel, createServicesWithLocation({ access: 'denied' }));
    expect(getStartButton()).toBeDisabled();
  });

  it.each([
    ['denied', APP_SETTINGS_URL],
    ['servicesOff', LOCATION_SETTINGS_URL],
  ] as const)('links location access %s to %s', async (access, expectedUrl) => {
    const { linkOpener } = await openSurveySetup(
      'Coverage',
      createServicesWithLocation({ access }),
    );
    await pressButton('Open settings');
    expect(linkOpener.openedUrls).toEqual([expectedUrl]);
  });

  it('says that location is switched off', async () => {
    await openSurveySetup('Coverage', createServicesWithLocation({ access: 'servicesOff' }));
    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });

  it('enables Start once location is switched on', async () => {
    const { locationProvider } = await openSurveySetup(
      'Coverage',
      createServicesWithLocation({ access: 'servicesOff' }),
    );

    locationProvider.setState({ access: 'granted' });
    await advanceTime(1100);

    expect(getStartButton()).toBeEnabled();
  });

  it('warns of an approximate location without blocking', async () => {
    await openSurveySetup('Coverage', createServicesWithLocation({ access: 'approximate' }));
    expect(screen.getByText('Your location is only approximate')).toBeOnTheScreen();
    expect(getStartButton()).toBeEnabled();
  });

  it('shows the permission message when the prompt at Start is refused', async () => {
    await startCoverageSurvey(
      createServicesWithLocation({ access: 'notAsked', promptAnswer: 'denied' }),
    );
    await advanceTime(1100);
    expect(screen.getByText('Location is needed to place results on the route')).toBeOnTheScreen();
  });

  it('blocks Start while offline', async () => {
    const { networkMonitor } = await openSurveySetup('Coverage');
    act(() => networkMonitor.setNetworkType('none'));
    expect(screen.getByText('No connection – tests need a network.')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('blocks Start while a speed test runs', async () => {
    const { activeRunStore } = await openSurveySetup('Coverage');
    await act(async () => activeRunStore.getState().acquireLock('speed'));
    expect(screen.getByText('A speed test is running')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('says so when full storage prevents the start', async () => {
    const { fileStore } = await openSurveySetup('Coverage');
    fileStore.setDiskFull(true);
    await pressButton('Start');
    expect(await screen.findByText(/^The survey couldn’t be saved/)).toBeOnTheScreen();
  });

  it('shows the estimated data use on cellular', async () => {
    await openSurveySetup('Room', createCellularServices());
    expect(screen.getByText(/^This uses about 1.8 MB an hour/)).toBeOnTheScreen();
  });

  it('warns of cellular data through a VPN', async () => {
    const { networkMonitor } = await openSurveySetup('Room');
    act(() => networkMonitor.setNetworkType('other'));
    expect(screen.getByText('You may be on cellular data')).toBeOnTheScreen();
  });
});

describe('drive setup', () => {
  it.each([
    ['Streaming', /1\.3 GB an hour\. Your 2 GB limit lasts about 1 h 29 min/],
    ['Speed every 30 s', /4\.5 GB an hour\. Your 2 GB limit lasts about 27 min/],
  ])('asks before starting %s on cellular', async (modeLabel, expectedText) => {
    const { surveyStore } = await openSurveySetup('Drive', createCellularServices());
    await pressRadio(modeLabel);
    await pressButton('Start');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(surveyStore.getState().run).toBeNull();
  });

  it('asks before streaming on Wi-Fi, which the drive will leave', async () => {
    const { surveyStore } = await openSurveySetup('Drive');
    await pressRadio('Streaming');
    await pressButton('Start');
    expect(screen.getByText('Use cellular data once you leave Wi-Fi?')).toBeOnTheScreen();
    expect(surveyStore.getState().run).toBeNull();
  });

  it('starts with the chosen limit once confirmed', async () => {
    const { surveyStore } = await openSurveySetup('Drive', createCellularServices());
    await pressRadio('Streaming');
    await pressRadio('500 MB');
    await pressButton('Start');
    await pressButton('Start drive');
    expect(surveyStore.getState().run?.request).toMatchObject({
      driveMode: 'stream',
      cellularLimitBytes: 500_000_000,
    });
  });

  it('starts quality mode on cellular without a question', async () => {
    await startDriveSurvey('Quality only', createCellularServices());
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('estimates speed mode from the last cellular speed', async () => {
    const services = createFakeServices();
    storeTest(
      services.fileStore,
      buildTest({
        networkType: 'cellular',
        speedResult: buildSpeedResult({ downMbps: 30, upMbps: 10 }),
      }),
    );
    await openSurveySetup('Drive', services);
    await pressRadio('Speed every 30 s');
    expect(screen.getByLabelText('Estimated data use: 1.5 GB an hour')).toBeOnTheScreen();
  });
});

describe('room setup', () => {
  it('requires a spot name', async () => {
    const { surveyStore } = await startRoomSurvey('   ');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Name this spot, so that you can compare it later.',
    );
    expect(surveyStore.getState().run).toBeNull();
  });

  it('fills in a recent spot name', async () => {
    const services = createFakeServices();
    storeTest(services.fileStore, buildTest({ type: 'room' }));
    await openSurveySetup('Room', services);
    await pressButton('Kitchen');
    expect(screen.getByLabelText('Spot name')).toHaveDisplayValue('Kitchen');
  });

  it('asks before discarding a typed name', async () => {
    await openSurveySetup('Room');
    await enterText('Spot name', 'Attic');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
