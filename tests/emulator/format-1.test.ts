import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { createEmulatorServices } from '@tests/support/emulator-services';
import { createRulesEnvironment, EMPTY_CHUNK } from '@tests/support/rules-environment';
import { launchSyncPhone, type SyncPhone, syncPhones } from '@tests/support/sync-phone';

type Fields = Record<string, unknown>;

const FIXTURE_PATH_PREFIX = 'users/user-1/tests/';
const DOCUMENTS_BY_PATH: Record<string, Fields> = JSON.parse(
  readFileSync('tests/fixtures/format-1/firestore.json', 'utf8'),
);
const TEST_IDS = Object.values(DOCUMENTS_BY_PATH).flatMap(({ id }) => (id as string) ?? []);

let environment: RulesTestEnvironment;
let login: Awaited<ReturnType<SyncPhone['createAccount']>>;
let phone: SyncPhone;

function getFixture(path: string) {
  return DOCUMENTS_BY_PATH[FIXTURE_PATH_PREFIX + path]!;
}

function listFixtureEvents(testId: string) {
  const chunkIndexes = [...Array(getFixture(testId).chunkCount).keys()];
  return chunkIndexes.flatMap((index) =>
    JSON.parse(getFixture(`${testId}/chunks/${index}`).events as string),
  );
}

/** Every value of the fixture's test. Format 2 omits the null fields of other test types. */
function getFixtureValues(testId: string, changedFieldNames: string[] = []) {
  const omittedNames = [
    'schemaVersion',
    'userId',
    'chunkCount',
    'serverUpdatedAt',
    ...changedFieldNames,
  ];
  return Object.fromEntries(
    Object.entries(getFixture(testId)).filter(
      ([name, value]) => value !== null && !omittedNames.includes(name),
    ),
  );
}

function getOwnerReference(path: string) {
  const database = environment.authenticatedContext(login.userId).firestore();
  return database.doc(`users/${login.userId}/tests/${path}`);
}

async function signInOnNewPhone() {
  const newPhone = await launchSyncPhone(createEmulatorServices());
  await newPhone.signIn(login);
  return newPhone;
}

/** Stores the documents of `testIds` in a new account, and downloads them to `phone`. */
async function syncFixtures(testIds: string[]) {
  phone = await launchSyncPhone(createEmulatorServices());
  login = await phone.createAccount();
  const { userId } = login;
  await environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore();
    const batch = database.batch();
    for (const [path, fields] of Object.entries(DOCUMENTS_BY_PATH)) {
      if (!testIds.includes(path.split('/')[3]!)) continue;
      const data =
        'events' in fields
          ? fields
          : { ...fields, userId, serverUpdatedAt: new Date(fields.serverUpdatedAt as string) };
      batch.set(database.doc(path.replace('user-1', userId)), data);
    }
    return batch.commit();
  });
  await syncPhones(phone);
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.cleanup());

describe('an account of format 1', () => {
  beforeAll(() => syncFixtures(TEST_IDS));

  it.each(TEST_IDS)('delivers every value of %s', (testId) => {
    expect(phone.getTest(testId)).toMatchObject({
      ...getFixtureValues(testId),
      syncState: 'synced',
    });
  });

  it.each(TEST_IDS)('delivers every event of %s', async (testId) => {
    expect(await phone.readEvents(testId)).toMatchObject(listFixtureEvents(testId));
  });

  it('is not rewritten by syncing', async () => {
    await syncPhones(phone);
    const { docs } = await getOwnerReference('kitchen').parent.get();
    expect(docs.map((document) => document.get('schemaVersion'))).toEqual(TEST_IDS.map(() => 1));
  });
});

describe('a cloud test of format 1', () => {
  beforeEach(() => syncFixtures(['drive-stream']));

  it('reaches a new phone whole after a rename', async () => {
    phone.renameTest('drive-stream', 'Coast road');
    await syncPhones(phone);

    const newPhone = await signInOnNewPhone();
    expect(newPhone.getTest('drive-stream')).toMatchObject({
      ...getFixtureValues('drive-stream', ['updatedAt']),
      name: 'Coast road',
    });
    expect(await newPhone.readEvents('drive-stream')).toMatchObject(
      listFixtureEvents('drive-stream'),
    );
  });

  it('reaches a new phone as a tombstone after a deletion', async () => {
    phone.deleteTest('drive-stream');
    await syncPhones(phone);
    expect((await signInOnNewPhone()).getTest('drive-stream')?.deleted).toBe(true);
  });

  it('loses its chunks after a deletion', async () => {
    phone.deleteTest('drive-stream');
    await syncPhones(phone);
    expect((await getOwnerReference('drive-stream').collection('chunks').get()).size).toBe(0);
  });

  it('accepts a chunk of format 2 over its own', () =>
    assertSucceeds(getOwnerReference('drive-stream/chunks/0').set(EMPTY_CHUNK)));
});

describe('version 1.0.0 of the app', () => {
  function writeFormat1Document(fixtureId: string, id: string) {
    return getOwnerReference(id).set({
      ...getFixture(fixtureId),
      id,
      userId: login.userId,
      updatedAt: Date.UTC(2100, 0, 1),
      serverUpdatedAt: serverTimestamp(),
    });
  }

  beforeAll(async () => {
    await syncFixtures([]);
    phone.saveSurvey('walk');
    await syncPhones(phone);
  });

  it.each([
    ['create a test', () => writeFormat1Document('canal-walk', 'new-walk')],
    ['replace a newer test', () => writeFormat1Document('canal-walk', 'walk')],
    ['replace a newer test with a tombstone', () => writeFormat1Document('park-walk', 'walk')],
    ['replace a newer chunk', () => getOwnerReference('walk/chunks/0').set({ events: '[]' })],
    ['add a chunk', () => getOwnerReference('walk/chunks/1').set({ events: '[]' })],
    ['delete a newer chunk', () => getOwnerReference('walk/chunks/0').delete()],
  ])('cannot %s', (_, sendRequest) => assertFails(sendRequest()));
});
