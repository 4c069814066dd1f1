import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildTimedSpeedTest, drawWeek, getWeekTimestamp } from '@dev/sample-data/trend-builders';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { enterText, openTab, pressButton, pressRadio, renderApp } from '@tests/support/render-app';

const NOW_MS = getWeekTimestamp(6, 23.5);
const SLOW_EVENINGS = drawWeek(1, { sigma: 0, eveningRatio: 0.39 });

async function renderTrends(tests) {
  const services = createFakeServices();
  services.clock = { ...services.clock, getWallTimeMs: () => NOW_MS };
  const stores = await renderApp(services);
  act(() => stores.historyStore.getState().saveTests(tests));
  const readText = jest.spyOn(services.fileStore, 'readText');
  await openTab('History');
  await pressRadio('Insights');
  await pressButton(/Evenings are|Downloads reach|Too few tests/);
  return { ...stores, readText };
}

async function enterContractedSpeeds(text) {
  await pressButton(/^Your plan/);
  await enterText('Download / upload, in Mbit/s', text);
  await pressButton('Save');
}

describe('TrendsScreen', () => {
  it('reads no file for a year of 5,000 tests', async () => {
    const tests = Array.from({ length: 5000 }, (_, index) =>
      buildTimedSpeedTest(NOW_MS - index * 6_000_000),
    );
    const { readText } = await renderTrends(tests);
    await pressRadio('Year');

    expect(screen.getByText(/^5,000 speed tests/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('creates a site when contracted speeds are entered for a Wi-Fi network', async () => {
    const { siteStore } = await renderTrends(SLOW_EVENINGS);
    await enterContractedSpeeds('100/20');

    expect(
      await screen.findByRole('heading', { name: 'Evenings get 39% of your plan' }),
    ).toBeOnTheScreen();
    expect(siteStore.getState().sites).toMatchObject([
      { wifiNames: [SLOW_EVENINGS[0].carrierOrSsid], contractedUpMbps: 20 },
    ]);
  });

  it('opens a listed test, which shows its share of the contracted speed', async () => {
    await renderTrends([buildTimedSpeedTest(NOW_MS, { downMbps: 39 })]);
    await enterContractedSpeeds('100');
    await pressButton(/Show as a list/);
    await pressButton(/39\.0 Mbit\/s/);

    expect(
      await screen.findByText('39% of your plan', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('opens the test of a tapped point', async () => {
    await renderTrends([buildTimedSpeedTest(getWeekTimestamp(0, 0), { downMbps: 120 })]);
    fireEvent(screen.getByLabelText(/^Download graph/), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });
    act(() => fireGestureHandler(getByGestureTestId('trend-plot-tap'), [{ x: 8, y: 8 }]));

    expect(await screen.findByRole('button', { name: 'More actions' })).toBeOnTheScreen();
  });
});
