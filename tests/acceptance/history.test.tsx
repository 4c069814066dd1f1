import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/stand-ins/fake-services';
import { openTab, renderApp } from '@tests/support/render-app';

it('acceptance check 1: History shows the empty message on a fresh install', async () => {
  await renderApp(createFakeServices());
  await openTab('History');
  expect(await screen.findByText('No tests yet. Run a speed test or a survey.')).toBeOnTheScreen();
});
