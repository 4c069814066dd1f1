import {
  assertFails,
  assertSucceeds,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';

import { createTombstone } from '@/modules/model/test-record';
import { buildTest } from '@dev/sample-data/record-builders';
import {
  buildTestDocument,
  createRulesEnvironment,
  EMPTY_CHUNK,
} from '@tests/support/rules-environment';

type Database = ReturnType<RulesTestContext['firestore']>;
type Operation = (database: Database) => Promise<unknown>;

let environment: RulesTestEnvironment;
let userId: string;
let ownerDatabase: Database;

const getUser = (database: Database) => database.doc(`users/${userId}`);
const getTests = (database: Database) => getUser(database).collection('tests');
const getChunks = (database: Database) => getTests(database).doc('test-1').collection('chunks');

const READS: Record<string, Operation> = {
  'get the user document': (database) => getUser(database).get(),
  'get a test': (database) => getTests(database).doc('test-1').get(),
  'list tests': (database) => getTests(database).get(),
  'get a chunk': (database) => getChunks(database).doc('0').get(),
  'list chunks': (database) => getChunks(database).get(),
};

const WRITES: Record<string, Operation> = {
  'create a test': (database) =>
    getTests(database)
      .doc('test-2')
      .set(buildTestDocument(userId, buildTest({ id: 'test-2' }))),
  'update a test': (database) =>
    getTests(database)
      .doc('test-1')
      .set(buildTestDocument(userId, buildTest({ updatedAt: 2000 }))),
  'create a chunk': (database) => getChunks(database).doc('1').set(EMPTY_CHUNK),
  'update a chunk': (database) =>
    getChunks(database)
      .doc('0')
      .set({ ...EMPTY_CHUNK, content: '[ ]' }),
  'delete a chunk along with a tombstone': (database) =>
    database
      .batch()
      .set(
        getTests(database).doc('test-1'),
        buildTestDocument(userId, createTombstone(buildTest(), 2000)),
      )
      .delete(getChunks(database).doc('0'))
      .commit(),
};

const FORBIDDEN_OPERATIONS: Record<string, Operation> = {
  'set a role': (database) => getUser(database).set({ role: 'admin' }),
  'update the plan': (database) => getUser(database).update({ plan: 'paid' }),
  'delete the user document': (database) => getUser(database).delete(),
  'list users': (database) => database.collection('users').get(),
  'delete a test document': (database) => getTests(database).doc('test-1').delete(),
  'delete a chunk of a live test': (database) => getChunks(database).doc('0').delete(),
  'query the tests collection group': (database) =>
    database.collectionGroup('tests').where('userId', '==', userId).get(),
  'query the chunks collection group': (database) => database.collectionGroup('chunks').get(),
  'read another subcollection': (database) => getUser(database).collection('roles').get(),
  'write another subcollection': (database) =>
    database.doc(`users/${userId}/roles/test-1`).set(buildTestDocument(userId)),
  'read a chunk in another subcollection': (database) =>
    database.doc(`users/${userId}/roles/test-1/chunks/0`).get(),
  'write a chunk in another subcollection': (database) =>
    database.doc(`users/${userId}/roles/test-1/chunks/0`).set(EMPTY_CHUNK),
  'write another collection': (database) => database.doc(`plans/${userId}`).set({}),
};

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

beforeEach(async () => {
  userId = crypto.randomUUID();
  ownerDatabase = environment.authenticatedContext(userId).firestore();
  await environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore();
    const summary = buildTestDocument(userId, buildTest({ updatedAt: 1000 }));
    return database
      .batch()
      .set(getUser(database), { plan: 'free' })
      .set(getTests(database).doc('test-1'), summary)
      .set(getChunks(database).doc('0'), EMPTY_CHUNK)
      .commit();
  });
});

afterAll(() => environment.cleanup());

describe.each(Object.entries({ ...READS, ...WRITES }))('a request to %s', (_, operation) => {
  it('is allowed for the owner', () => assertSucceeds(operation(ownerDatabase)));

  it('is refused for another user', () =>
    assertFails(operation(environment.authenticatedContext('other-user').firestore())));

  it('is refused when signed out', () =>
    assertFails(operation(environment.unauthenticatedContext().firestore())));
});

describe('the owner', () => {
  it.each(Object.entries(FORBIDDEN_OPERATIONS))('cannot %s', (_, operation) =>
    assertFails(operation(ownerDatabase)),
  );

  it('cannot create the user document', async () => {
    await environment.withSecurityRulesDisabled((context) => getUser(context.firestore()).delete());
    await assertFails(getUser(ownerDatabase).set({ plan: 'paid' }));
  });
});

function markAccountDeleted() {
  return environment.withSecurityRulesDisabled((context) =>
    getUser(context.firestore()).set({ deletedAt: new Date() }),
  );
}

describe('the owner of a deleted account', () => {
  beforeEach(markAccountDeleted);

  it.each(Object.entries(WRITES))('cannot %s', (_, operation) =>
    assertFails(operation(ownerDatabase)),
  );
});

describe('the user document of a deleted account', () => {
  beforeEach(markAccountDeleted);

  it('is readable by the owner', () => assertSucceeds(getUser(ownerDatabase).get()));

  it('is not readable by another user', () =>
    assertFails(getUser(environment.authenticatedContext('other-user').firestore()).get()));

  it('is not readable when signed out', () =>
    assertFails(getUser(environment.unauthenticatedContext().firestore()).get()));
});
