import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { BackendError } from '@/lib/utils/backend-error';
import { waitForDelay } from '@/lib/utils/timeouts';
import { TEST_LOGIN } from '@dev/emulators/test-login';
import { buildTest } from '@dev/sample-data/record-builders';
import { createFakeCloud } from '@dev/stand-ins/cloud/fake-cloud';
import { createFakeCloudServices } from '@dev/stand-ins/cloud/fake-cloud-services';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, enterText, openTab, pressButton, renderApp } from '@tests/support/render-app';
import { storeTest } from '@tests/support/store-test';

/** Opens Settings on a phone that has one test. The account `TEST_LOGIN` exists. */
async function openSettings({ isSignedIn }: { isSignedIn: boolean }) {
  const cloud = createFakeCloud();
  const services = { ...createFakeServices(), ...createFakeCloudServices(cloud) };
  storeTest(services.fileStore, buildTest());
  await services.accountService.createAccount(TEST_LOGIN, new AbortController().signal);
  if (!isSignedIn) await services.accountService.signOut();

  const { historyStore } = await renderApp(services);
  await openTab('Settings');
  return { ...services, cloud, getTest: () => historyStore.getState().testsById.get('test-1') };
}

async function openForm(name: 'Sign in' | 'Create account' | 'Delete account data') {
  const phone = await openSettings({ isSignedIn: name === 'Delete account data' });
  await pressButton(name);
  return phone;
}

async function submitCredentials(buttonName: string, { email, password } = TEST_LOGIN) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton(buttonName);
}

describe('sign-in', () => {
  it('says that tests, routes and floor plans will be uploaded', async () => {
    await openForm('Sign in');
    expect(screen.getByText(/tests, routes and floor plans will be uploaded/)).toBeOnTheScreen();
  });

  it('accepts an address with stray spaces and capitals', async () => {
    await openForm('Sign in');
    await submitCredentials('Sign in', { ...TEST_LOGIN, email: ' Tester@Example.com ' });
    expect(await screen.findByText(TEST_LOGIN.email)).toBeOnTheScreen();
  });

  it('reports a wrong password and keeps the typed address', async () => {
    await openForm('Sign in');
    await submitCredentials('Sign in', { ...TEST_LOGIN, password: 'wrong' });
    expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_LOGIN.email);
  });

  it('reports a timeout after 10 s without a response', async () => {
    const { accountService } = await openForm('Sign in');
    jest.spyOn(accountService, 'signIn').mockReturnValue(new Promise(() => {}));
    await submitCredentials('Sign in');
    await advanceTime(10_000);
    expect(await screen.findByText('That took too long')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await openForm('Sign in');
    await enterText('Email', 'name');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('uploads nothing when it is discarded before the response', async () => {
    const { accountService, clock, getTest } = await openForm('Sign in');
    const { signIn } = accountService;
    accountService.signIn = (...parameters) =>
      waitForDelay(clock, 5000).then(() => signIn(...parameters));
    await submitCredentials('Sign in');
    await pressButton('Back');
    await pressButton('Discard');
    await advanceTime(5000);
    expect(getTest()?.userId).toBeNull();
  });

  it('has the address filled in after the sign-in expired', async () => {
    const { accountService } = await openSettings({ isSignedIn: true });
    await act(() => accountService.signOut());
    await screen.findByText('Sign in again to keep syncing');
    await pressButton('Sign in');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_LOGIN.email);
  });

  it('sends a password reset to the typed address', async () => {
    const { cloud } = await openForm('Sign in');
    await enterText('Email', 'Tester@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send link');
    await screen.findByText('Check your inbox');
    expect(cloud.passwordResetEmails).toEqual([TEST_LOGIN.email]);
  });
});

describe('account creation', () => {
  it('shows the rule beside a short password', async () => {
    await openForm('Create account');
    await submitCredentials('Create account', { email: 'new@example.com', password: 'short' });
    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('returns to Settings past a partly filled sign-in form', async () => {
    await openForm('Sign in');
    await enterText('Email', 'new');
    await pressButton('Create an account');
    await submitCredentials('Create account', { ...TEST_LOGIN, email: 'new@example.com' });
    expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
  });
});

describe('the account section', () => {
  it('shows the last sync time', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 18, 42));
    await openSettings({ isSignedIn: true });
    expect(await screen.findByText('Last synced 8 Jan 2027, 18:42')).toBeOnTheScreen();
  });

  it('recovers from a failed sync with Retry', async () => {
    const { accountService } = await openSettings({ isSignedIn: true });
    jest
      .spyOn(accountService, 'isAccountDeleted')
      .mockRejectedValueOnce(new BackendError('unreachable'));
    await pressButton('Sync now');
    await screen.findByText('Couldn’t sync');

    await pressButton('Retry');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('leaves tests in History as not syncing after sign-out', async () => {
    await openSettings({ isSignedIn: true });
    await pressButton('Sign out');
    const dialogButton = screen.getAllByRole('button', { name: 'Sign out' }).pop()!;
    await fireEventAsync.press(dialogButton);
    await openTab('History');
    expect(await screen.findByLabelText(/^Speed test.*Not syncing: signed out/)).toBeOnTheScreen();
  });
});

describe('pull-to-refresh in History', () => {
  async function pullToRefresh() {
    await openTab('History');
    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  }

  it('runs a sync pass', async () => {
    const { syncBackend } = await openSettings({ isSignedIn: true });
    const listDocuments = jest.spyOn(syncBackend, 'listDocuments');
    await pullToRefresh();
    const collectionNames = listDocuments.mock.calls.map(([key]) => key.collectionName);
    expect(collectionNames.sort()).toEqual(['sites', 'tests']);
  });

  it('says why it cannot sync', async () => {
    const { networkMonitor } = await openSettings({ isSignedIn: true });
    await act(async () => networkMonitor.setNetworkType('none'));
    await pullToRefresh();
    expect(await screen.findByText('Sync continues when you are back online.')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('shows a wrong password beside its field', async () => {
    await openForm('Delete account data');
    await enterText('Password', 'wrong');
    await pressButton('Delete account data');
    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password.');
  });

  it("keeps this phone's tests by default", async () => {
    const { getTest } = await openForm('Delete account data');
    await enterText('Password', TEST_LOGIN.password);
    await pressButton('Delete account data');
    await screen.findByRole('button', { name: 'Sign in' });
    expect(getTest()).toMatchObject({ deleted: false, userId: null });
  });

  it("deletes this phone's tests on request", async () => {
    const { getTest } = await openForm('Delete account data');
    fireEvent(screen.getByLabelText('Keep tests on this phone'), 'valueChange', false);
    await enterText('Password', TEST_LOGIN.password);
    await pressButton('Delete account data');
    await screen.findByRole('button', { name: 'Sign in' });
    expect(getTest()).toBeUndefined();
  });

  describe('that fails on the server after the user went back', () => {
    async function failDeletion({ hasStarted }: { hasStarted: boolean }) {
      const { accountService, cloud, clock } = await openForm('Delete account data');
      jest.spyOn(accountService, 'deleteAccountData').mockImplementationOnce(async () => {
        cloud.dataByUserId.get('user-1')!.isDeleted = hasStarted;
        await waitForDelay(clock, 5000);
        throw new BackendError('unknown');
      });
      await enterText('Password', TEST_LOGIN.password);
      await pressButton('Delete account data');
      await pressButton('Back');
      await advanceTime(5000);
      await screen.findByText('Deletion didn’t finish');
    }

    it('can be retried', async () => {
      await failDeletion({ hasStarted: true });
      await pressButton('Try again');
      await enterText('Password', TEST_LOGIN.password);
      await pressButton('Delete account data');
      expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    });

    it('can be abandoned while the account is intact', async () => {
      await failDeletion({ hasStarted: false });
      await pressButton('Keep account');
      expect(await screen.findByText('Synced')).toBeOnTheScreen();
    });
  });
});
