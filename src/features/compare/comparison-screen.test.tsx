import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SampleTestId } from '@dev/sample-data/sample-history';
import { pressButton } from '@tests/support/render-app';
import { renderHistory } from '@tests/support/render-history';

async function compareListedTests() {
  await pressButton('Compare');
  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  fireEvent.press(screen.getAllByRole('checkbox')[1]);
  await pressButton('Compare');
}

async function renderComparison(...testIds: [SampleTestId, SampleTestId]) {
  const app = await renderHistory(testIds);
  await compareListedTests();
  await screen.findByLabelText('Share as image');
  return app;
}

describe('comparison', () => {
  it('shows two speed tests side by side', async () => {
    await renderComparison('speed-wifi', 'speed-wifi-earlier');
    expect(screen.getByLabelText('Download before: 38.4 Mbit/s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Download after: 492 Mbit/s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Latency: Before 110 ms, After 12 ms, Better')).toBeOnTheScreen();
  });

  it('warns about each condition that differs', async () => {
    await renderComparison('speed-lan', 'speed-cellular');
    expect(
      screen.getByText(
        /^The server changed from NAS to Example Net.*from Wi-Fi to Cellular.*The settings changed/,
      ),
    ).toBeOnTheScreen();
  });

  it('names two different spots instead of a before and an after', async () => {
    await renderComparison('living-room', 'garden-shed');
    expect(screen.getByText('Living room is better than Garden shed')).toBeOnTheScreen();
    expect(screen.queryByText('Before')).toBeNull();
  });

  it('omits the name of a place that is named after its Wi-Fi', async () => {
    const { siteStore } = await renderHistory(['living-room', 'living-room-earlier']);
    const { createSite, moveTests } = siteStore.getState();
    await act(async () => {
      moveTests(['living-room'], createSite({ name: 'Flat-12', wifiNames: ['Flat-12'] }).id);
    });
    await compareListedTests();
    await screen.findAllByText(/Later network/);
    expect(screen.queryByText(/Flat-12/)).toBeNull();
  });

  it('names two carriers instead of warning that the network changed', async () => {
    await renderComparison('commute-3', 'commute-4');
    expect(
      screen.getByText(/^Sample Telecom is better than|is worse than Sample Telecom$/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/The network changed/)).toBeNull();
  });

  it('opens the worse of two spots as the next step', async () => {
    await renderComparison('living-room', 'garden-shed');
    await pressButton('See what’s wrong');
    expect(await screen.findByRole('heading', { name: 'Garden shed' })).toBeOnTheScreen();
  });

  it('names a metric that only one test measured', async () => {
    await renderComparison('drive-quality', 'drive-stream');
    expect(screen.getByText(/Time with stalled video is missing from the/)).toBeOnTheScreen();
  });

  it('maps the changes along a route', async () => {
    await renderComparison('canal-walk', 'canal-walk-earlier');
    expect(
      screen.getByLabelText(/^Map of the route\. Better for \d+.m\. Same for/),
    ).toBeOnTheScreen();
  });

  it('says that routes do not overlap instead of mapping them', async () => {
    await renderComparison('park-walk', 'no-positions');
    expect(screen.getByText('These routes don’t overlap')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Map/)).toBeNull();
  });

  it('says when a compared test is deleted', async () => {
    const { historyStore } = await renderComparison('kitchen', 'kitchen-earlier');
    act(() => historyStore.getState().deleteTest('kitchen'));
    expect(await screen.findByText('This test was deleted')).toBeOnTheScreen();
  });

  it('gives no verdict when the events of a survey are missing', async () => {
    const { fileStore } = await renderHistory(['kitchen', 'kitchen-earlier']);
    jest.spyOn(fileStore, 'readText').mockResolvedValueOnce(null);
    await compareListedTests();
    expect(await screen.findByText(/^Part of a survey is missing/)).toBeOnTheScreen();
  });

  it('loads on a retry after a failed read', async () => {
    const { fileStore } = await renderHistory(['kitchen', 'kitchen-earlier']);
    jest.spyOn(fileStore, 'readText').mockRejectedValueOnce(new Error('EIO'));
    await compareListedTests();
    await pressButton('Try again');
    expect(await screen.findByText('Kitchen got better')).toBeOnTheScreen();
  });
});

describe('comparison image', () => {
  it('warns about conditions without naming the servers', async () => {
    await renderComparison('speed-lan', 'speed-cellular');
    await pressButton('Share as image');
    expect(
      await screen.findByText('The server changed. The network changed. The settings changed.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/NAS|nas\.example/)).toBeNull();
  });
});
