import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { createDeferred } from '@/lib/utils/deferred';
import { serializeJsonLines } from '@/modules/storage/json-codec';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, enterText, pressButton } from '@tests/support/render-app';
import { listHistoryRows, renderHistory } from '@tests/support/render-history';

const SPEED_ROW = 'Speed test, 492 Mbit/s';
const ROOM_ROW = 'Living room, 22 ms';

async function deleteRow(name: RegExp) {
  const row = screen.getByRole('button', { name });
  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

describe('History list', () => {
  it('marks failed and cancelled tests instead of showing a number', async () => {
    await renderHistory(['speed-cancelled', 'speed-partial']);
    expect(listHistoryRows()).toEqual(['Speed test, Cancelled', 'Speed test, Failed']);
  });

  it('counts the tests that need a later release, without deleted ones', async () => {
    const services = createFakeServices();
    const records = [
      { schemaVersion: 99, id: 'a', deleted: false },
      { schemaVersion: 99, id: 'b', deleted: true },
    ];
    services.fileStore.appendText('index.jsonl', serializeJsonLines(records));
    await renderHistory(['speed-wifi'], services);
    expect(screen.getByText('Update Wayping to see 1 saved test')).toBeOnTheScreen();
  });

  it('filters by type', async () => {
    await renderHistory(['speed-wifi', 'living-room']);
    await pressButton('Room');
    expect(listHistoryRows()).toEqual([ROOM_ROW]);
  });

  it('searches by name', async () => {
    await renderHistory(['speed-wifi', 'living-room']);
    await pressButton('Search');
    await enterText('Search by name', 'LIVING ');
    expect(listHistoryRows()).toEqual([ROOM_ROW]);
  });

  it('offers to show all tests when a search matches none', async () => {
    await renderHistory(['speed-wifi']);
    await pressButton('Search');
    await enterText('Search by name', 'Attic');
    await pressButton('Show all tests');
    expect(listHistoryRows()).toEqual([SPEED_ROW]);
  });

  it('loads again after a load error', async () => {
    const { historyStore } = await renderHistory(['speed-wifi']);
    act(() => historyStore.setState({ status: 'error', testsById: new Map() }));
    await pressButton('Try again');
    expect(listHistoryRows()).toEqual([SPEED_ROW]);
  });

  it('exports every test into one file', async () => {
    const { fileSharer } = await renderHistory(['speed-wifi', 'living-room']);
    await pressButton('Export all tests');
    await pressButton(/^CSV with semicolons/);
    await advanceTime(100);
    expect(fileSharer.sharedFiles[0]?.content).toMatch(/Speed test;speed;.*Living room;room;/s);
  });
});

describe('a long export', () => {
  /** Leaves the export waiting for the event file of its second test. */
  async function startExport() {
    const { fileSharer, fileStore } = await renderHistory(['speed-wifi', 'living-room']);
    const secondRead = createDeferred<string>();
    const { readText } = fileStore;
    jest
      .spyOn(fileStore, 'readText')
      .mockImplementationOnce(readText)
      .mockReturnValueOnce(secondRead.promise);
    await pressButton('Export all tests');
    await pressButton(/^CSV with semicolons/);
    await advanceTime(100);
    return { fileSharer, secondRead };
  }

  it('shows its progress', async () => {
    await startExport();
    expect(screen.getByText(/^\d+% ready$/)).toBeOnTheScreen();
  });

  it('shares nothing and shows no error after Cancel', async () => {
    const { fileSharer, secondRead } = await startExport();
    await pressButton('Cancel');
    secondRead.resolve('');
    await advanceTime(100);
    expect(fileSharer.sharedFiles).toEqual([]);
    expect(screen.queryByText('Couldn’t share the file')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^CSV with semicolons/ })).toBeEnabled();
  });
});

describe('deleting from the list', () => {
  async function deleteSpeedTest() {
    const app = await renderHistory(['speed-wifi', 'living-room']);
    await deleteRow(/^Speed test/);
    return app;
  }

  it('hides the row at once', async () => {
    await deleteSpeedTest();
    expect(listHistoryRows()).toEqual([ROOM_ROW]);
  });

  it('keeps the event file until Undo expires', async () => {
    const { fileStore } = await deleteSpeedTest();
    await advanceTime(7900);
    expect(fileStore.listFileNames('events')).toContain('speed-wifi.jsonl');
  });

  it('removes the event file when Undo expires', async () => {
    const { fileStore } = await deleteSpeedTest();
    await advanceTime(8000);
    expect(fileStore.listFileNames('events')).toEqual(['living-room.jsonl']);
  });

  it('expires Undo when the user leaves the app', async () => {
    const { fileStore, visibilityMonitor } = await deleteSpeedTest();
    await act(async () => visibilityMonitor.setState('background'));
    expect(fileStore.listFileNames('events')).toEqual(['living-room.jsonl']);
  });

  it('restores every pending test on Undo', async () => {
    await deleteSpeedTest();
    await deleteRow(/^Living room/);
    await fireEventAsync.press(screen.getByText('Undo'));
    await advanceTime(8000);
    expect(listHistoryRows()).toEqual([SPEED_ROW, ROOM_ROW]);
  });

  it('keeps a file that is being shared when Undo expires', async () => {
    const { fileSharer } = await deleteSpeedTest();
    jest.spyOn(fileSharer, 'shareFile').mockReturnValue(new Promise(() => {}));
    const deleteSharedCopy = jest.spyOn(fileSharer, 'deleteSharedCopy');
    await pressButton('Export all tests');
    await pressButton(/^CSV with semicolons/);
    await advanceTime(8000);
    expect(deleteSharedCopy).not.toHaveBeenCalled();
  });

  it('shows an error when the deletion fails', async () => {
    const { fileStore } = await deleteSpeedTest();
    jest.spyOn(fileStore, 'deleteFile').mockImplementation(() => {
      throw new Error('EIO');
    });
    await advanceTime(8000);
    expect(screen.getByText('Couldn’t delete the test')).toBeOnTheScreen();
  });
});

describe('selecting tests to compare', () => {
  async function selectRows(...names: RegExp[]) {
    await renderHistory(['speed-wifi', 'kitchen', 'living-room']);
    await pressButton('Compare');
    for (const name of names) fireEvent.press(screen.getByRole('checkbox', { name }));
  }

  it('disables the tests of another type', async () => {
    await selectRows(/^Kitchen/);
    expect(screen.getByRole('checkbox', { name: /^Speed test/ })).toBeDisabled();
  });

  it('opens the comparison of two tests', async () => {
    await selectRows(/^Kitchen/, /^Living room/);
    await pressButton('Compare');
    expect(await screen.findByRole('heading', { name: 'Compare' })).toBeOnTheScreen();
  });
});
