import { fireEventAsync, screen } from '@testing-library/react-native';

import { TEST_LOGIN } from '@dev/emulators/test-login';
import { buildTest } from '@dev/sample-data/record-builders';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, pressButton } from '@tests/support/render-app';
import { renderHistory } from '@tests/support/render-history';
import { storeTest } from '@tests/support/store-test';

const ROW_NAME_PATTERN = /Not syncing: another account$/;

async function renderTestOfOtherAccount() {
  const services = createFakeServices();
  await services.accountService.createAccount(TEST_LOGIN, new AbortController().signal);
  storeTest(services.fileStore, buildTest({ userId: 'other-user', syncState: 'synced' }));
  return (await renderHistory([], services)).historyStore;
}

async function openMenu() {
  await pressButton(ROW_NAME_PATTERN);
  await pressButton('More actions');
}

describe('a test of another account', () => {
  it('cannot be renamed', async () => {
    await renderTestOfOtherAccount();
    await openMenu();
    expect(screen.queryByRole('button', { name: /^Rename/ })).not.toBeOnTheScreen();
  });

  it('is removed from its menu without a tombstone', async () => {
    const historyStore = await renderTestOfOtherAccount();
    await openMenu();
    await pressButton('Remove from this phone');
    await pressButton('Remove');
    expect(historyStore.getState().testsById.size).toBe(0);
  });

  it('is removed from its row without a tombstone', async () => {
    const historyStore = await renderTestOfOtherAccount();
    await fireEventAsync(await screen.findByLabelText(ROW_NAME_PATTERN), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime(8000);
    expect(historyStore.getState().testsById.size).toBe(0);
  });
});
