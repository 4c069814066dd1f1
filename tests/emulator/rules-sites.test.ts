import {
  assertFails,
  assertSucceeds,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { encodeDocument } from '@/modules/sync/cloud-format';
import { buildSite } from '@dev/sample-data/site-builders';
import { createRulesEnvironment, EMPTY_CHUNK } from '@tests/support/rules-environment';

let environment: RulesTestEnvironment;
let userId: string;
let owner: RulesTestContext;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

beforeEach(() => {
  userId = crypto.randomUUID();
  owner = environment.authenticatedContext(userId);
});

afterAll(() => environment.cleanup());

describe('in the collection sites', () => {
  const getRecord = (context: RulesTestContext) =>
    context.firestore().doc(`users/${userId}/sites/site-1`);
  const getChunk = (context: RulesTestContext) => getRecord(context).collection('chunks').doc('0');

  function writeRecord(context: RulesTestContext, changes = {}) {
    const data = encodeDocument(buildSite({ userId }), [], 0);
    return getRecord(context).set({ ...data, serverUpdatedAt: serverTimestamp(), ...changes });
  }

  describe.each<[string, (context: RulesTestContext) => Promise<unknown>]>([
    ['writing a record', writeRecord],
    ['reading a record', (context) => getRecord(context).get()],
    ['listing records', (context) => getRecord(context).parent.get()],
    ['writing a chunk', (context) => getChunk(context).set(EMPTY_CHUNK)],
    ['reading a chunk', (context) => getChunk(context).get()],
  ])('%s', (_, sendRequest) => {
    it('is allowed for the owner', () => assertSucceeds(sendRequest(owner)));

    it('is refused for another user', () =>
      assertFails(sendRequest(environment.authenticatedContext('other-user'))));

    it('is refused when signed out', () =>
      assertFails(sendRequest(environment.unauthenticatedContext())));
  });

  it.each([
    ['a field outside the envelope', { plan: 'paid' }],
    ['a foreign userId', { userId: 'other-user' }],
    ['oversized content', { content: 'x'.repeat(50_001) }],
  ])('the owner cannot write %s', (_, changes) => assertFails(writeRecord(owner, changes)));
});
