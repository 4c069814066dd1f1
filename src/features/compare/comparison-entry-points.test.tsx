import { fireEventAsync, screen } from '@testing-library/react-native';

import type { SampleTestId } from '@dev/sample-data/sample-history';
import { pressButton } from '@tests/support/render-app';
import { renderHistory } from '@tests/support/render-history';

/** Opens the latest survey of the kitchen, on a phone that also holds `otherTestIds`. */
async function renderKitchenDetail(...otherTestIds: SampleTestId[]) {
  await renderHistory(['kitchen', ...otherTestIds]);
  const [latestRow] = await screen.findAllByRole('button', { name: /^Kitchen, / });
  await fireEventAsync.press(latestRow);
}

async function openPicker() {
  await pressButton('More actions');
  await pressButton('Compare with…');
}

describe('comparison picker', () => {
  it('opens the comparison with the chosen test', async () => {
    await renderKitchenDetail('garden-shed');
    await openPicker();
    await pressButton(/^Garden shed/);
    expect(await screen.findByText('Kitchen is better than Garden shed')).toBeOnTheScreen();
  });

  it('offers no test of another type', async () => {
    await renderKitchenDetail('speed-wifi');
    await openPicker();
    expect(await screen.findByText('Nothing to compare with yet')).toBeOnTheScreen();
  });
});

describe('room detail', () => {
  it('offers the comparison with the previous survey of the spot', async () => {
    await renderKitchenDetail('kitchen-earlier');
    await pressButton(/^Compare with last time/);
    expect(await screen.findByText('Kitchen got better')).toBeOnTheScreen();
  });

  it('opens the ranking of its site, best first', async () => {
    await renderKitchenDetail('kitchen-earlier', 'garden-shed', 'living-room');
    await pressButton('See Home');
    const spotNames = await screen.findAllByText(/^(Kitchen|Garden shed|Living room)$/);
    expect(spotNames.map(({ props }) => props.children)).toEqual([
      'Living room',
      'Kitchen',
      'Garden shed',
    ]);
  });
});
