import { BackendError } from '@/lib/utils/backend-error';
import { createFakeCloud } from '@dev/stand-ins/cloud/fake-cloud';
import { createFakeCloudServices } from '@dev/stand-ins/cloud/fake-cloud-services';
import { envelopeRuleSchema } from '@dev/stand-ins/cloud/fake-rules';
import { buildSamples, launchSyncPhone, syncPhones } from '@tests/support/sync-phone';

import type { SyncCollection, SyncRecord } from './sync-collection';

type Note = SyncRecord & { title: string };

function createNoteCollection(): SyncCollection<Note> {
  const notesById = new Map<string, Note>();
  const chunksById = new Map<string, string[]>();
  return {
    name: 'notes',
    documentFieldNames: [],
    parseRecord: (value) => value as Note,
    getStatus: () => 'ready',
    subscribe: () => {},
    getRecordsById: () => notesById,
    hasUnsupportedRecord: () => false,
    saveRecords: (notes) => notes.forEach((note) => notesById.set(note.id, note)),
    listUnsupportedRecords: () => [],
    removeRecords: (ids) => ids.forEach((id) => notesById.delete(id)),
    hasDamagedChunks: async () => false,
    readChunks: async (id) => chunksById.get(id) ?? [],
    saveChunks: (note, chunks) => {
      chunksById.set(note.id, [...chunks]);
      return 'saved';
    },
  };
}

/** Phone A has an unsynced note with two chunks. */
async function launchPairWithNote() {
  const cloud = createFakeCloud();
  cloud.rules.notes = envelopeRuleSchema;
  const [notesA, notesB] = [createNoteCollection(), createNoteCollection()];
  const phoneA = await launchSyncPhone(createFakeCloudServices(cloud), [notesA]);
  const phoneB = await launchSyncPhone(createFakeCloudServices(cloud), [notesB]);
  const login = await phoneA.createAccount();
  await phoneB.signIn(login);

  const { userId } = login;
  const note: Note = {
    schemaVersion: 2,
    id: 'attic',
    userId,
    updatedAt: 1,
    deleted: false,
    syncState: 'pending',
    title: 'Attic',
  };
  notesA.saveChunks(note, ['first', 'second']);
  notesA.saveRecords([note]);
  return { phoneA, phoneB, notesA, notesB, note, userId };
}

describe('a record of a second collection', () => {
  it('reaches another phone', async () => {
    const { phoneA, phoneB, notesB, note } = await launchPairWithNote();
    await syncPhones(phoneA, phoneB);
    expect(notesB.getRecordsById().get('attic')).toEqual({ ...note, syncState: 'synced' });
  });

  it('keeps its chunks apart from those of a test with the same ID', async () => {
    const { phoneA, phoneB, notesB } = await launchPairWithNote();
    phoneA.saveSurvey('attic');
    await syncPhones(phoneA, phoneB);
    expect(await notesB.readChunks('attic')).toEqual(['first', 'second']);
    expect(await phoneB.readEvents('attic')).toEqual(buildSamples(3));
  });

  it('takes the later of two edits', async () => {
    const { phoneA, phoneB, notesA, notesB, note } = await launchPairWithNote();
    await syncPhones(phoneA, phoneB);
    notesA.saveRecords([{ ...note, updatedAt: 2, title: 'Earlier' }]);
    notesB.saveRecords([{ ...note, updatedAt: 3, title: 'Later' }]);
    await syncPhones(phoneB, phoneA);
    expect(notesA.getRecordsById().get('attic')?.title).toBe('Later');
  });

  it('loses its cloud chunks when deleted', async () => {
    const { phoneA, notesA, note, userId } = await launchPairWithNote();
    await syncPhones(phoneA);
    notesA.saveRecords([{ ...note, updatedAt: 2, deleted: true }]);
    await syncPhones(phoneA);
    const key = { userId, collectionName: 'notes', id: 'attic' };
    expect(await phoneA.services.syncBackend.listChunkIndexes(key)).toEqual([]);
  });

  it('leaves the pass incomplete when its upload fails', async () => {
    const { phoneA } = await launchPairWithNote();
    phoneA.interceptRequests(({ id, forwardRequest }) =>
      id === 'attic' ? Promise.reject(new BackendError('unknown')) : forwardRequest(),
    );
    await syncPhones(phoneA);
    expect(phoneA.syncStore.getState().status).toBe('incomplete');
  });
});
