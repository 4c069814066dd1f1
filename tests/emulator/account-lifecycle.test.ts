import { DEFAULT_FUNCTION_REGION } from '@/lib/firebase/firebase-settings';
import { createEmulatorFunctionUrlResolver } from '@dev/emulators/emulator-settings';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@dev/endpoints';
import { createEmulatorServices } from '@tests/support/emulator-services';
import { createRulesEnvironment, EMPTY_CHUNK } from '@tests/support/rules-environment';
import { launchPhonePair, syncPhones } from '@tests/support/sync-phone';

const FUNCTION_URL = createEmulatorFunctionUrlResolver(LOOPBACK_HOST)(
  DEFAULT_FUNCTION_REGION,
  'deleteAccountData',
);
const SENT_EMAILS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`;

/** The emulators accept unsigned ID tokens. */
function createIdToken(userId: string, authenticationAgeS: number) {
  const claims = { sub: userId, auth_time: Math.floor(Date.now() / 1000) - authenticationAgeS };
  const sections = [{ alg: 'none', typ: 'JWT' }, claims].map((section) =>
    Buffer.from(JSON.stringify(section)).toString('base64url'),
  );
  return `${sections.join('.')}.`;
}

function callFunction(idToken?: string) {
  return fetch(FUNCTION_URL, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data: null }),
  });
}

async function launchPairWithDeletedAccount() {
  const { phoneA, phoneB, login } = await launchPhonePair(createEmulatorServices);
  const { userId, password } = login;
  phoneA.saveSurvey('walk');
  await syncPhones(phoneA, phoneB);
  await phoneA.services.syncBackend.writeChunk(
    { userId, collectionName: 'tests', id: 'interrupted' },
    0,
    EMPTY_CHUNK,
  );

  const outcome = await phoneA.accountDeletionStore
    .getState()
    .deleteAccount({ password, shouldKeepTests: true });
  expect(outcome).toEqual({ kind: 'deleted' });
  // Phone B's ID token outlives the login, so it can still read what is left.
  return { phoneB, backend: phoneB.services.syncBackend, userId };
}

describe('deleteAccountData', () => {
  it('deletes every test', async () => {
    const { backend, userId } = await launchPairWithDeletedAccount();
    expect(
      await backend.listDocuments(
        { userId, collectionName: 'tests' },
        { serverUpdatedAtUs: 0 },
        10,
      ),
    ).toEqual([]);
  });

  it.each([
    ['a test', 'walk'],
    ['an interrupted upload', 'interrupted'],
  ])('deletes the chunks of %s', async (_, id) => {
    const { backend, userId } = await launchPairWithDeletedAccount();
    expect(await backend.listChunkIndexes({ userId, collectionName: 'tests', id })).toEqual([]);
  });

  it.each(['sites/home', 'floors/attic/chunks/0'])(
    'deletes %s in another collection',
    async (path) => {
      const userId = crypto.randomUUID();
      const environment = await createRulesEnvironment();
      await environment.withSecurityRulesDisabled(async (context) => {
        const reference = context.firestore().doc(`users/${userId}/${path}`);
        await reference.set({ content: '{}' });
        await callFunction(createIdToken(userId, 10));
        expect((await reference.get()).exists).toBe(false);
      });
      await environment.cleanup();
    },
  );

  it('leaves other accounts intact', async () => {
    const { phoneA, phoneB } = await launchPhonePair(createEmulatorServices);
    phoneA.saveSurvey('walk');
    await syncPhones(phoneA);

    await launchPairWithDeletedAccount();
    await syncPhones(phoneB);

    expect(await phoneB.readEvents('walk')).toHaveLength(3);
  });

  it('lets another phone upload its copies to a new account', async () => {
    const { phoneB } = await launchPairWithDeletedAccount();
    await phoneB.signOut();
    const { userId } = await phoneB.createAccount();
    expect(phoneB.getTest('walk')).toMatchObject({ userId, syncState: 'synced' });
  });

  it('refuses a signed-out caller', async () => {
    expect((await callFunction()).status).toBe(401);
  });

  it.each([
    [10, 200],
    [600, 401],
  ])('answers a password entered %i s ago with status %i', async (authenticationAgeS, status) => {
    const response = await callFunction(createIdToken(crypto.randomUUID(), authenticationAgeS));
    expect(response.status).toBe(status);
  });
});

describe('a password reset', () => {
  it('sends a link to the address', async () => {
    const { phoneA, login } = await launchPhonePair(createEmulatorServices);
    await phoneA.accountStore.getState().sendPasswordReset(login);

    const { oobCodes } = await (await fetch(SENT_EMAILS_URL)).json();
    expect(oobCodes).toContainEqual(
      expect.objectContaining({ email: login.email, requestType: 'PASSWORD_RESET' }),
    );
  });
});
