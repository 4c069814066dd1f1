import { screen } from '@testing-library/react-native';

import type { SampleTestId } from '@dev/sample-data/sample-history';
import { pressButton, pressRadio } from '@tests/support/render-app';
import { renderHistory } from '@tests/support/render-history';

const COMMUTES: SampleTestId[] = ['commute-1', 'commute-3', 'commute-4'];

async function openDeadZones() {
  await pressRadio('Insights');
  await pressButton(/^Dead zones/);
}

describe('the dead zones screen', () => {
  it('counts only the trips of the chosen carrier', async () => {
    await renderHistory(COMMUTES);
    await openDeadZones();
    expect(await screen.findAllByText('2 of 3 trips')).toHaveLength(2);
    await pressButton('Example Mobile');
    expect(screen.getAllByText('2 of 2 trips')).toHaveLength(2);
  });

  it("copies a zone's coordinates", async () => {
    const { clipboard } = await renderHistory(COMMUTES);
    await openDeadZones();
    await pressButton(/36 s each time/);
    await pressButton(/^Copy coordinates/);
    expect(await clipboard.readText()).toMatch(/^52\.\d{5}, 4\.\d{5}$/);
  });

  it('reports unreadable trips, and reads them on another try', async () => {
    const { fileStore } = await renderHistory(COMMUTES);
    const readText = jest.spyOn(fileStore, 'readText').mockRejectedValue(new Error('EIO'));
    await openDeadZones();
    await screen.findByText('Couldn’t read 3 trips');
    readText.mockRestore();
    await pressButton('Try again');
    expect(await screen.findByText('2 places keep losing connection')).toBeOnTheScreen();
  });
});

describe("a trip's detail", () => {
  it('marks only the outage that another trip shares', async () => {
    await renderHistory(['commute-3', 'commute-5']);
    await pressButton(/^Commute, .*8:06/);
    expect(await screen.findAllByText(/recurs on 2 of 2 trips/)).toHaveLength(1);
  });
});
