import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSample } from '@dev/sample-data/record-builders';
import { FAKE_NATIVE_VIEWS } from '@dev/stand-ins/fake-native-views';
import { advanceTime, enterText, pressButton } from '@tests/support/render-app';
import { listHistoryRows, renderTestDetail } from '@tests/support/render-history';

async function pressMenuItem(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

async function renameTest(name: string) {
  await pressMenuItem('Rename');
  await enterText('Name', name);
  await pressButton('Save');
}

async function shareTest(formatName: RegExp) {
  await pressMenuItem('Share');
  await pressButton(formatName);
  await advanceTime(100);
}

describe('test detail', () => {
  it('keeps the download of a test whose upload failed', async () => {
    await renderTestDetail('speed-partial');
    expect(screen.getByLabelText('Download: 214 Mbit/s')).toBeOnTheScreen();
  });

  it('shows no latency for a worst grade window without a reply', async () => {
    await renderTestDetail('garden-shed');
    expect(screen.getByLabelText('Worst: Poor, No reply')).toBeOnTheScreen();
  });

  it('explains a survey without positions', async () => {
    await renderTestDetail('no-positions');
    expect(screen.getByText('No route to show')).toBeOnTheScreen();
  });

  it('marks the selected sample of the graph on the map', async () => {
    await renderTestDetail('too-short');
    const graph = screen.getByRole('img', { name: /^Latency graph/ });

    fireEvent(graph, 'selectSample', buildSample({ lat: 52.3701 }));

    const { shapes } = screen.UNSAFE_getByType(FAKE_NATIVE_VIEWS.MapView!).props;
    expect(shapes.at(-1)).toMatchObject({ id: 'marked', coordinates: { lat: 52.3701, lon: 4.89 } });
  });

  it('shows the deleted state when another phone deletes the open test', async () => {
    const { historyStore } = await renderTestDetail('speed-cellular');
    act(() => historyStore.getState().deleteTest('speed-cellular'));
    expect(screen.getByText(/was deleted/)).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('shows the new name in History', async () => {
    await renderTestDetail('speed-cellular');
    await renameTest('  Bus   stop ');
    await pressButton('Back');
    expect(listHistoryRows()).toEqual(['Bus stop, 86.2 Mbit/s']);
  });

  it('restores the default title for an empty name', async () => {
    await renderTestDetail('speed-udp');
    await renameTest(' ');
    expect(screen.getByRole('heading', { name: 'Speed test' })).toBeOnTheScreen();
  });

  it.each([
    ['Enter a name for this spot.', ' '],
    ['Use 80 characters or fewer.', '🏠'.repeat(41)],
  ])('refuses a name with "%s"', async (expectedMessage, name) => {
    await renderTestDetail('too-short');
    await renameTest(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the typed name when it cannot be saved', async () => {
    const { fileStore } = await renderTestDetail('speed-cellular');
    fileStore.setDiskFull(true);
    await renameTest('Bus stop');
    expect(screen.getByText(/^Couldn’t save the name/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bus stop');
  });
});

describe('sharing', () => {
  it('shares a route as KML', async () => {
    const { fileSharer } = await renderTestDetail('drive-speed');
    await shareTest(/^KML/);
    expect(fileSharer.sharedFiles).toMatchObject([
      {
        fileName: expect.stringMatching(/^Wayping-Ring-road-.*\.kml$/),
        content: expect.stringContaining('<name>Speed samples</name>'),
      },
    ]);
  });

  it('disables the formats while the share sheet is open', async () => {
    const { fileSharer } = await renderTestDetail('speed-cellular');
    jest.spyOn(fileSharer, 'shareFile').mockReturnValue(new Promise(() => {}));
    await shareTest(/^CSV with semicolons/);
    expect(screen.getByRole('button', { name: /write 1\.5$/ })).toBeDisabled();
  });

  it('shows an error when the file cannot be written', async () => {
    const { fileSharer } = await renderTestDetail('speed-cellular');
    jest.spyOn(fileSharer, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
    await shareTest(/^CSV with semicolons/);
    expect(screen.getByText('Couldn’t share the file')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('keeps the test when the confirmation is cancelled', async () => {
    const { fileStore } = await renderTestDetail('speed-cellular');
    await pressMenuItem('Delete');
    await pressButton('Cancel');
    expect(fileStore.listFileNames('events')).toEqual(['speed-cellular.jsonl']);
  });

  it('removes the route from the disk after confirmation', async () => {
    const { fileStore } = await renderTestDetail('park-walk');
    await pressMenuItem('Delete');
    await pressButton('Delete');
    expect(fileStore.listFileNames('events')).toEqual([]);
  });

  it('removes the copy that sharing left on the phone', async () => {
    const { fileSharer } = await renderTestDetail('speed-cellular');
    await shareTest(/^CSV with semicolons/);
    await pressButton('Close');
    await pressMenuItem('Delete');
    await pressButton('Delete');
    expect(fileSharer.hasSharedCopy).toBe(false);
  });
});
