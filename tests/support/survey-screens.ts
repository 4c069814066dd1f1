import { screen } from '@testing-library/react-native';

import type { MapShape } from '@/modules/map/map-view-props';
import { createFakeServices, type FakeServices } from '@dev/stand-ins/fake-services';
import { SvgMapView } from '@dev/stand-ins/map/svg-map-view';

import { advanceTime, enterText, openTab, pressButton, pressRadio, renderApp } from './render-app';

/** Launches the app and opens the setup screen of the survey named `surveyLabel`. */
export async function openSurveySetup(surveyLabel: string, services = createFakeServices()) {
  const stores = await renderApp(services);
  await openTab('Survey');
  await pressButton(new RegExp(`^${surveyLabel}`));
  await advanceTime(1);
  return { ...services, ...stores };
}

export async function startCoverageSurvey(services?: FakeServices) {
  const phone = await openSurveySetup('Coverage', services);
  await pressButton('Start');
  return phone;
}

export async function startDriveSurvey(modeLabel: string, services = createFakeServices()) {
  services.locationProvider.setState({ movement: 'drive' });
  const phone = await openSurveySetup('Drive', services);
  await pressRadio(modeLabel);
  await pressButton('Start');
  if (modeLabel !== 'Quality only') await pressButton('Start drive');
  return phone;
}

export async function startRoomSurvey(spotName: string, services?: FakeServices) {
  const phone = await openSurveySetup('Room', services);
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
