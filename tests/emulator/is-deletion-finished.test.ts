import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { inMemoryPersistence } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { createEmulatorClients } from '@dev/emulators/emulator-clients';
import { LOOPBACK_HOST } from '@dev/endpoints';
import { createRulesEnvironment } from '@tests/support/rules-environment';

const { functions } = createEmulatorClients(LOOPBACK_HOST, inMemoryPersistence);
const callFunction = httpsCallable(functions, 'isDeletionFinished');

let environment: RulesTestEnvironment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.cleanup());

async function createUserDocument(data: object) {
  const userId = crypto.randomUUID();
  await environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(`users/${userId}`).set(data),
  );
  return userId;
}

describe('isDeletionFinished', () => {
  it.each([
    [true, 'a finished deletion', { deletedAt: new Date() }],
    [false, 'a pending deletion', { deletedAt: new Date(), isDeletionPending: true }],
    [false, 'an existing account', { plan: 'free' }],
  ])('returns only %s for %s', async (expected, _, data) => {
    expect(await callFunction(await createUserDocument(data))).toEqual({ data: expected });
  });

  it('returns false for an unknown user ID', async () => {
    expect(await callFunction('unknown')).toEqual({ data: false });
  });

  it.each([null, 7, '', 'user/tests/test-1', 'a'.repeat(129)])('rejects the user ID %p', (userId) =>
    expect(callFunction(userId)).rejects.toMatchObject({ code: 'functions/invalid-argument' }),
  );
});
