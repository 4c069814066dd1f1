import { createTombstone } from '@/modules/model/test-record';
import { type CloudSummary, convertToCloudSummary } from '@/modules/sync/cloud-format';
import type { SyncBackend, TestKey } from '@/modules/sync/sync-backend';
import { buildSpeedResult, buildTest } from '@dev/sample-data/record-builders';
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
  let key: TestKey;

  function buildSummary(changes: object = {}, test = buildTest({ updatedAt: 1000 })) {
    return { ...convertToCloudSummary({ ...test, userId: key.userId }, 0), ...changes };
  }

  function buildTombstone(changes: object = {}) {
    return buildSummary(changes, createTombstone(buildTest({ updatedAt: 0 }), 1000));
  }

  /** Replaces whichever version is stored. */
  async function writeSummary(summary: CloudSummary, deletedChunkIndexes: number[] = []) {
    const summaryKey = { ...key, testId: summary.id };
    const storedDocument = await backend.readSummary(summaryKey);
    return backend.writeSummary(summaryKey, {
      summary,
      expectedServerUpdatedAtUs: storedDocument?.serverUpdatedAtUs ?? null,
      deletedChunkIndexes,
    });
  }

  function createSummary(changes: object) {
    return backend.writeSummary(key, {
      summary: buildSummary(changes),
      expectedServerUpdatedAtUs: null,
      deletedChunkIndexes: [],
    });
  }

  beforeEach(async () => {
    phone = await launchSyncPhone(createServices());
    backend = phone.services.syncBackend;
    key = { userId: (await phone.createAccount()).userId, testId: 'test-1' };
  });

  it('reads back a summary', async () => {
    await writeSummary(buildSummary({ name: 'São João 客厅' }));
    expect((await backend.readSummary(key))?.data).toEqual(buildSummary({ name: 'São João 客厅' }));
  });

  it('reads back a chunk', async () => {
    await backend.writeChunk(key, 7, '[1]');
    expect(await backend.readChunk(key, 7)).toBe('[1]');
  });

  it('reads a missing chunk as null', async () => {
    expect(await backend.readChunk(key, 0)).toBeNull();
  });

  it('reports a conflict for a write that expects another version', async () => {
    await createSummary({ updatedAt: 1000 });
    expect(await createSummary({ updatedAt: 2000 })).toBe('conflict');
  });

  it('lets exactly one of two simultaneous writes succeed', async () => {
    const results = await Promise.all([createSummary({ name: 'A' }), createSummary({ name: 'B' })]);
    expect(results.sort()).toEqual(['conflict', 'written']);
  });

  it('deletes the largest number of chunks along with a tombstone', async () => {
    await backend.writeChunk(key, 399, '[]');
    await writeSummary(buildTombstone(), [...Array(400).keys()]);
    expect(await backend.listChunkIndexes(key)).toEqual([]);
  });

  describe('with three summaries', () => {
    async function listTestIds(start: { serverUpdatedAtUs: number }, pageSize = 10) {
      const documents = await backend.listSummaries(key.userId, start, pageSize);
      return documents.map((document) => document.testId);
    }

    beforeEach(async () => {
      for (const id of ['c', 'a', 'b']) await writeSummary(buildSummary({ id }));
    });

    it('lists one page in write order', async () => {
      expect(await listTestIds({ serverUpdatedAtUs: 0 }, 2)).toEqual(['c', 'a']);
    });

    it('starts a page after a document', async () => {
      const document = await backend.readSummary({ ...key, testId: 'a' });
      expect(await listTestIds(document!)).toEqual(['b']);
    });

    it('starts a page at a time', async () => {
      const { serverUpdatedAtUs } = (await backend.readSummary({ ...key, testId: 'a' }))!;
      expect(await listTestIds({ serverUpdatedAtUs })).toEqual(['a', 'b']);
    });
  });

  it.each([
    ['an unknown key', () => createSummary({ role: 'admin' })],
    ['an invalid enum value', () => createSummary({ status: 'running' })],
    ['a foreign userId', () => createSummary({ userId: 'other-user' })],
    ['a long name', () => createSummary({ name: 'x'.repeat(161) })],
    [
      'a long host',
      () => createSummary({ speedResult: buildSpeedResult({ serverHost: 'x'.repeat(301) }) }),
    ],
    ['a tombstone with a name', () => writeSummary(buildTombstone({ name: 'Kitchen' }))],
    ['deleting a chunk of a live test', () => writeSummary(buildSummary(), [0])],
    ['an oversized chunk', () => backend.writeChunk(key, 0, 'x'.repeat(300_001))],
    ['a chunk index out of range', () => backend.writeChunk(key, 400, '[]')],
    ['reading another account', () => backend.readSummary({ ...key, userId: 'other-user' })],
  ])('refuses %s', async (_description, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('refuses an update without a later updatedAt', async () => {
    await writeSummary(buildSummary());
    await expect(writeSummary(buildSummary())).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('accepts a tombstone with an equal updatedAt', async () => {
    await writeSummary(buildSummary());
    expect(await writeSummary(buildTombstone())).toBe('written');
  });

  it('refuses a read after sign-out', async () => {
    await phone.signOut();
    await expect(backend.readSummary(key)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('refuses a write after account deletion', async () => {
    await phone.services.accountService.deleteAccountData();
    await expect(createSummary({})).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
