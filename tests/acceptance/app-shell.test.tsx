import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createStores } from '@/modules/app/stores';
import { FAKE_NATIVE_VIEWS } from '@dev/stand-ins/fake-native-views';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { openTab, pressButton, renderApp } from '@tests/support/render-app';

/** Only the first launch fails. */
function renderFailingLaunch() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  jest.spyOn(services.networkMonitor, 'refreshState').mockRejectedValueOnce(new Error('EIO'));
  const stores = createStores(services);
  render(<App services={services} stores={stores} nativeViews={FAKE_NATIVE_VIEWS} />);
  return services;
}

describe('app shell', () => {
  it.each(['Speed', 'Survey', 'History', 'Settings'])('opens the %s tab', async (name) => {
    await renderApp(createFakeServices());
    await openTab(name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('hides the splash screen once it has launched', async () => {
    const splashScreen = { hideSplashScreen: jest.fn() };
    await renderApp({ ...createFakeServices(), splashScreen });
    expect(splashScreen.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('logs the error of a failed launch', async () => {
    const { logger } = renderFailingLaunch();

    await screen.findByText('Something went wrong');

    expect(logger.entries).toEqual([
      { message: 'Rendering the app failed', error: new Error('EIO') },
    ]);
  });

  it('launches on a retry after a failed launch', async () => {
    renderFailingLaunch();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Speed' })).toBeOnTheScreen();
  });
});
