import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MapShape } from '@/modules/map/map-view-props';
import { createFakeServices, type FakeServices } from '@dev/stand-ins/fake-services';
import { SvgMapView } from '@dev/stand-ins/map/svg-map-view';

import { advanceTime, enterText, openTab, pressButton, renderApp } from './render-app';

/** Launches the app and opens the setup screen of the survey named `surveyLabel`. */
export async function openSetup(surveyLabel: string, services = createFakeServices()) {
  const stores = await renderApp(services);
  await openTab('Survey');
  await pressButton(new RegExp(`^${surveyLabel}`));
  await advanceTime(1);
  return { ...services, ...stores };
}

export async function selectOption(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

export async function startCoverage(services?: FakeServices) {
  const phone = await openSetup('Coverage', services);
  await pressButton('Start');
  return phone;
}

export async function startDrive(modeLabel: string, services = createFakeServices()) {
  services.locationProvider.setState({ movement: 'drive' });
  const phone = await openSetup('Drive', services);
  await selectOption(modeLabel);
  await pressButton('Start');
  if (modeLabel !== 'Quality only') await pressButton('Start drive');
  return phone;
}

export async function startRoom(spotName: string, services?: FakeServices) {
  const phone = await openSetup('Room', services);
  await enterText('Spot name', spotName);
  await pressButton('Start');
  return phone;
}

/** What the map on screen draws. */
export function getMapShapes(): MapShape[] {
  return screen.UNSAFE_getByType(SvgMapView).props.shapes;
}

export function getMapLabels() {
  return getMapShapes().flatMap(
    (shape) => (shape.kind === 'marker' && shape.appearance.label?.text) || [],
  );
}
