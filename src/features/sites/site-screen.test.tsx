import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createSiteRecordStore } from '@/modules/sites/site-records';
import { addSampleOffice, recordRoomWithSpeed } from '@dev/sample-data/sample-office';
import { buildSite } from '@dev/sample-data/site-builders';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { enterText, pressButton, pressRadio } from '@tests/support/render-app';
import { listHistoryRows, renderHistory } from '@tests/support/render-history';

async function renderOffice() {
  const app = await renderHistory([]);
  act(() => addSampleOffice(app, Date.now()));
  await pressRadio('Insights');
  await pressButton('Dental practice');
  return app;
}

async function openDeletionDialog() {
  await renderOffice();
  await pressButton('Place options');
  await pressButton('Delete place');
}

describe('site screen', () => {
  it('keeps a spot when another network has a later one of its name', async () => {
    const { historyStore } = await renderOffice();
    const { test, events } = recordRoomWithSpeed({
      spotName: 'Reception',
      downMbps: 2,
      upMbps: 1,
      startedAt: Date.now(),
    });

    act(() => historyStore.getState().saveTest(test, events));

    expect(screen.getByLabelText(/^Download 412/)).toBeOnTheScreen();
  });

  it('saves the name and one Wi-Fi name for each line', async () => {
    const { siteStore } = await renderOffice();
    await pressButton('Place options');
    await pressButton('Edit name and Wi-Fi');

    await enterText('Place name', ' Clinic ');
    await enterText('Wi-Fi names', 'Practice staff\r\n\r\nGuests, upstairs ');
    await pressButton('Save');

    expect(siteStore.getState().sites).toMatchObject([
      { name: 'Clinic', wifiNames: ['Practice staff', 'Guests, upstairs'] },
    ]);
  });

  it('drops a room that moved to a new site', async () => {
    await renderOffice();
    await pressButton(/Back office/);
    await pressButton('More actions');
    await pressButton('Move to a place');
    await pressButton('New place');

    await enterText('Place name', 'Annex');
    await pressButton('Add');
    await pressButton('Back');

    expect(screen.getByText('Wi-Fi fades in Surgery')).toBeOnTheScreen();
  });

  it('offers no change to the site of another account', async () => {
    const services = createFakeServices();
    const { loadRecords, saveRecords } = createSiteRecordStore(services).getState();
    await loadRecords();
    saveRecords([buildSite({ userId: 'other-user', syncState: 'synced' })]);
    await renderHistory([], services);
    await pressRadio('Insights');
    await pressButton(/^Home/);

    expect(screen.queryByText('Add a room')).toBeNull();
    await pressButton('Place options');
    expect(screen.queryByText('Edit name and Wi-Fi')).toBeNull();
    expect(screen.getByText('Remove from this phone')).toBeOnTheScreen();
  });
});

it('names the sites when one spot name is compared across them', async () => {
  const { historyStore, siteStore } = await renderOffice();
  const { test, events } = recordRoomWithSpeed({
    spotName: 'Reception',
    downMbps: 2,
    upMbps: 1,
    startedAt: Date.now(),
  });
  act(() => {
    const { id: siteId } = siteStore.getState().createSite({ name: 'Bakery' });
    historyStore.getState().saveTest({ ...test, siteId }, events);
  });

  await pressButton('Reception');
  await pressButton('More actions');
  await pressButton('Compare with…');
  await pressButton('Reception');

  expect(await screen.findByText('Bakery is worse than Dental practice')).toBeOnTheScreen();
});

describe('deleting a site', () => {
  it('keeps its tests by default', async () => {
    await openDeletionDialog();

    await pressButton('Delete');
    await pressRadio('Tests');

    expect(listHistoryRows()).toHaveLength(4);
  });

  it('deletes its tests on request', async () => {
    await openDeletionDialog();

    await fireEventAsync(screen.getByLabelText('Delete its 4 tests too'), 'valueChange', true);
    await pressButton('Delete');
    await pressRadio('Tests');

    expect(listHistoryRows()).toEqual([]);
  });
});
