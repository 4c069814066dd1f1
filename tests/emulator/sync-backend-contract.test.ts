import { createTombstone, type TestRecord } from '@/modules/model/test-record';
import { type DocumentData, encodeDocument } from '@/modules/sync/cloud-format';
import type { DocumentKey, SyncBackend } from '@/modules/sync/sync-backend';
import { TEST_DOCUMENT_FIELD_NAMES } from '@/modules/sync/test-collection';
import { buildTest } from '@dev/sample-data/record-builders';
import { createFakeCloudServices } from '@dev/stand-ins/cloud/fake-cloud-services';
import { createEmulatorServices } from '@tests/support/emulator-services';
import { launchSyncPhone, type SyncPhone } from '@tests/support/sync-phone';

const PERMISSION_DENIED = { reason: 'permissionDenied' };

describe.each([
  ['fake', () => createFakeCloudServices()],
  ['Firestore', createEmulatorServices],
])('the %s sync backend', (_, createServices) => {
  let phone: SyncPhone;
  let backend: SyncBackend;
  let key: DocumentKey;

  function buildData(changes: object = {}, test: TestRecord = buildTest({ updatedAt: 1000 })) {
    return {
      ...encodeDocument({ ...test, userId: key.userId }, TEST_DOCUMENT_FIELD_NAMES, 0),
      ...changes,
    };
  }

  function buildTombstone(changes: object = {}) {
    return buildData(changes, createTombstone(buildTest({ updatedAt: 0 }), 1000));
  }

  /** Replaces whichever version is stored. */
  async function writeDocument(data: DocumentData, deletedChunkIndexes: number[] = []) {
    const documentKey = { ...key, id: data.id };
    const storedDocument = await backend.readDocument(documentKey);
    return backend.writeDocument(documentKey, {
      data,
      expectedServerUpdatedAtUs: storedDocument?.serverUpdatedAtUs ?? null,
      deletedChunkIndexes,
    });
  }

  function createDocument(changes: object) {
    return backend.writeDocument(key, {
      data: buildData(changes),
      expectedServerUpdatedAtUs: null,
      deletedChunkIndexes: [],
    });
  }

  function writeChunk(chunkIndex: number, content: string, schemaVersion = 2) {
    return backend.writeChunk(key, chunkIndex, { schemaVersion, content });
  }

  beforeEach(async () => {
    phone = await launchSyncPhone(createServices());
    backend = phone.services.syncBackend;
    key = { userId: (await phone.createAccount()).userId, collectionName: 'tests', id: 'test-1' };
  });

  it('reads back a document', async () => {
    await writeDocument(buildData({ name: 'São João 客厅' }));
    expect((await backend.readDocument(key))?.data).toEqual(buildData({ name: 'São João 客厅' }));
  });

  it('reads back a chunk', async () => {
    await writeChunk(7, '[1]');
    expect(await backend.readChunk(key, 7)).toBe('[1]');
  });

  it('reads a missing chunk as null', async () => {
    expect(await backend.readChunk(key, 0)).toBeNull();
  });

  it.each([
    ['without a gap', [...Array(32).keys()]],
    ['with gaps', [0, 2, 10]],
  ])('lists chunk indexes %s in ascending order', async (_description, chunkIndexes) => {
    await Promise.all(chunkIndexes.map((chunkIndex) => writeChunk(chunkIndex, '[]')));
    expect(await backend.listChunkIndexes(key)).toEqual(chunkIndexes);
  });

  it('reports a conflict for a write that expects another version', async () => {
    await createDocument({ updatedAt: 1000 });
    expect(await createDocument({ updatedAt: 2000 })).toBe('conflict');
  });

  it('lets exactly one of two simultaneous writes succeed', async () => {
    const results = await Promise.all([
      createDocument({ name: 'A' }),
      createDocument({ name: 'B' }),
    ]);
    expect(results.sort()).toEqual(['conflict', 'written']);
  });

  it('deletes the largest number of chunks along with a tombstone', async () => {
    await writeChunk(399, '[]');
    await writeDocument(buildTombstone(), [...Array(400).keys()]);
    expect(await backend.listChunkIndexes(key)).toEqual([]);
  });

  describe('with three documents', () => {
    async function listTestIds(start: { serverUpdatedAtUs: number }, pageSize = 10) {
      const documents = await backend.listDocuments(key, start, pageSize);
      return documents.map((document) => document.id);
    }

    beforeEach(async () => {
      for (const id of ['c', 'a', 'b']) await writeDocument(buildData({ id }));
    });

    it('lists one page in write order', async () => {
      expect(await listTestIds({ serverUpdatedAtUs: 0 }, 2)).toEqual(['c', 'a']);
    });

    it('starts a page after a document', async () => {
      const document = await backend.readDocument({ ...key, id: 'a' });
      expect(await listTestIds(document!)).toEqual(['b']);
    });

    it('starts a page at a time', async () => {
      const { serverUpdatedAtUs } = (await backend.readDocument({ ...key, id: 'a' }))!;
      expect(await listTestIds({ serverUpdatedAtUs })).toEqual(['a', 'b']);
    });
  });

  it.each([
    ['an unknown key', () => createDocument({ role: 'admin' })],
    ['an invalid enum value', () => createDocument({ status: 'running' })],
    ['a foreign userId', () => createDocument({ userId: 'other-user' })],
    ['a long name', () => createDocument({ name: 'x'.repeat(161) })],
    ['oversized content', () => createDocument({ content: 'x'.repeat(50_001) })],
    ['a format 1 document', () => createDocument({ schemaVersion: 1 })],
    ['a format 1 chunk', () => writeChunk(0, '[]', 1)],
    ['an unknown collection', () => backend.readDocument({ ...key, collectionName: 'roles' })],
    ['a tombstone with a name', () => writeDocument(buildTombstone({ name: 'Kitchen' }))],
    ['deleting a chunk of a live test', () => writeDocument(buildData(), [0])],
    ['an oversized chunk', () => writeChunk(0, 'x'.repeat(300_001))],
    ['a chunk index out of range', () => writeChunk(400, '[]')],
    ['reading another account', () => backend.readDocument({ ...key, userId: 'other-user' })],
  ])('refuses %s', async (_description, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('refuses an update without a later updatedAt', async () => {
    await writeDocument(buildData());
    await expect(writeDocument(buildData())).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each([
    ['replace', () => writeDocument(buildData({ updatedAt: 2000 }))],
    ['add a chunk to', () => writeChunk(0, '[]')],
  ])('refuses to %s a document of a newer version', async (_description, sendRequest) => {
    await createDocument({ schemaVersion: 3 });
    await expect(sendRequest()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('refuses to replace a chunk of a newer version', async () => {
    await writeChunk(0, '[]', 3);
    await expect(writeChunk(0, '[]')).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('accepts a tombstone with an equal updatedAt', async () => {
    await writeDocument(buildData());
    expect(await writeDocument(buildTombstone())).toBe('written');
  });

  it('refuses a read after sign-out', async () => {
    await phone.signOut();
    await expect(backend.readDocument(key)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('refuses a write after account deletion', async () => {
    await phone.services.accountService.deleteAccountData();
    await expect(createDocument({})).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
