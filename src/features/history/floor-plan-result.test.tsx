import { act, screen } from '@testing-library/react-native';

import { readEvents, replaceEventFile } from '@/modules/history/event-files';
import type { Test } from '@/modules/model/test-record';
import { addSampleHome } from '@dev/sample-data/sample-home';
import { enterText, pressButton, pressRadio } from '@tests/support/render-app';
import { listHistoryRows, renderHistory } from '@tests/support/render-history';

async function renderSampleHome() {
  const app = await renderHistory([]);
  await act(() => addSampleHome(app, Date.now()));
  return app;
}

describe('a floor plan’s result', () => {
  it('has its worst figure in History', async () => {
    await renderSampleHome();
    expect(listHistoryRows()).toEqual([
      'Ground floor, 112 Mbit/s at worst',
      'Upper floor, 1 dead spot',
      'Ground floor, 6.20 Mbit/s at worst',
    ]);
  });

  it('names the weakest area and a point for a node', async () => {
    await renderSampleHome();
    await pressButton(/^Ground floor, 6.20/);
    expect(await screen.findByText('Wi-Fi fades in the Office')).toBeOnTheScreen();
    expect(
      screen.getByText(/Try a mesh node in the Hall, where you still get 188/),
    ).toBeOnTheScreen();
  });

  it('names the weakest area by a label that is changed afterwards', async () => {
    await renderSampleHome();
    await pressButton(/^Ground floor, 6.20/);
    await screen.findByText('Wi-Fi fades in the Office');
    await pressButton(/^Show /);
    await pressButton(/6.20 Mbit\/s down/);
    await pressButton('Label');
    await enterText('Room or spot', 'Study');
    await pressButton('Save');
    expect(await screen.findByText('Wi-Fi fades in the Study')).toBeOnTheScreen();
  });

  it('lists each point’s change since the previous survey', async () => {
    await renderSampleHome();
    await pressButton(/^Ground floor, 112/);
    await screen.findByText('This floor got better');
    await pressRadio('Change');
    expect(
      screen.getByText(/^Before: 412 Mbit\/s down.*After: 398 Mbit\/s down/s),
    ).toBeOnTheScreen();
  });

  it('has no conclusion when its weakest points are missing', async () => {
    const { fileStore, historyStore } = await renderSampleHome();
    const test = historyStore.getState().testsById.get('ground-floor-earlier') as Test;
    replaceEventFile(fileStore, test, (await readEvents(fileStore, test.id)).slice(0, 7));
    await pressButton(/^Ground floor, 6.20/);
    await screen.findByRole('button', { name: 'Survey again' });
    expect(screen.queryByText(/^(Good Wi-Fi|Wi-Fi fades)/)).not.toBeOnTheScreen();
  });
});
