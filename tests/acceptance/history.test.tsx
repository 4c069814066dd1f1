import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, openTab, pressButton, renderApp } from '@tests/support/render-app';
import { createSpeedPhone } from '@tests/support/speed-phone';

it('acceptance check 1: History shows the empty message on a fresh install', async () => {
  await renderApp(createFakeServices());
  await openTab('History');
  expect(await screen.findByText('No tests yet. Run a speed test or a survey.')).toBeOnTheScreen();
});

it('acceptance check 2: a speed test is added to History', async () => {
  await renderApp(createSpeedPhone().services);
  await pressButton('Start');
  await advanceTime(30_000);

  await openTab('History');

  expect(await screen.findAllByRole('button', { name: /^Speed test, / })).toHaveLength(1);
});
