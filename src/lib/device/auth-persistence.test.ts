// Runs Firebase's React Native build, over AsyncStorage's own mock and a stubbed Auth server.
import { deleteApp, getApp } from 'firebase/app';

import { createCloudServices } from '@/lib/firebase/cloud-services';
import { createFirebaseClients } from '@/lib/firebase/firebase-clients';
import { EMULATOR_SETTINGS } from '@dev/emulators/emulator-settings';

import { createDeviceAuthPersistence } from './auth-persistence';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const USER = { localId: 'user-1', email: 'name@example.com' };
const TOKENS = { idToken: 'header.e30.signature', refreshToken: 'token', expiresIn: '3600' };
const fetchMock = jest.fn();

function launchFirebase() {
  const clients = createFirebaseClients(EMULATOR_SETTINGS, createDeviceAuthPersistence());
  return createCloudServices(clients).accountService;
}

async function signInThenGoOffline() {
  const accountService = launchFirebase();
  fetchMock.mockResolvedValue({ ok: true, json: () => ({ ...USER, ...TOKENS, users: [USER] }) });
  await accountService.signIn({ email: USER.email, password: 'x' }, new AbortController().signal);
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  return accountService;
}

async function getAccountAfterRestart() {
  await deleteApp(getApp());
  return new Promise((resolve) => launchFirebase().subscribe(resolve));
}

beforeAll(() => {
  globalThis.fetch = fetchMock;
});

afterEach(() => deleteApp(getApp()));

it('restores the sign-in after a restart, even offline', async () => {
  await signInThenGoOffline();
  expect(await getAccountAfterRestart()).toEqual({ userId: 'user-1', email: 'name@example.com' });
});

it('restores no sign-in after sign-out', async () => {
  const accountService = await signInThenGoOffline();
  await accountService.signOut();
  expect(await getAccountAfterRestart()).toBeNull();
});

it('reports a Firestore request without a response as unreachable', async () => {
  const accountService = await signInThenGoOffline();
  await expect(accountService.isAccountDeleted('user-1')).rejects.toMatchObject({
    reason: 'unreachable',
  });
});
