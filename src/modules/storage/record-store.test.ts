import { z } from 'zod';

import { createFakeServices, type FakeServices } from '@dev/stand-ins/fake-services';

import { createRecordStore } from './record-store';

const PATH = 'notes/attic.jsonl';
const NOTE = { schemaVersion: 2, id: 'attic', userId: null, deleted: false, title: 'First' };
const noteSchema = z.looseObject({
  schemaVersion: z.int().max(2),
  id: z.string(),
  deleted: z.boolean(),
});

let services: FakeServices;

async function loadNotes() {
  const store = createRecordStore(services, 'notes', {
    schema: noteSchema,
    createTombstone: (note) => ({ ...note, deleted: true }),
  });
  await store.getState().loadRecords();
  return store.getState();
}

beforeEach(async () => {
  services = createFakeServices();
  (await loadNotes()).saveRecords([NOTE]);
});

it('keeps the previous version when a save is cut at any byte', async () => {
  const { textsByPath } = services.fileStore;
  const firstLength = textsByPath.get(PATH)!.length;
  (await loadNotes()).saveRecords([{ ...NOTE, title: 'Second' }]);
  const text = textsByPath.get(PATH)!;

  for (let length = firstLength; length < text.length; length++) {
    textsByPath.set(PATH, text.slice(0, length).padEnd(text.length, '\0'));
    expect((await loadNotes()).recordsById.get('attic')).toEqual(NOTE);
  }
});

it('erases the earlier versions of a deleted record', async () => {
  (await loadNotes()).saveRecords([{ schemaVersion: 2, id: 'attic', deleted: true }]);
  expect(services.fileStore.textsByPath.get(PATH)).not.toContain('First');
});

it('reads a record whose replacement left only the temporary file', async () => {
  services.fileStore.moveFile(PATH, `${PATH}.tmp`);
  expect((await loadNotes()).recordsById.get('attic')).toEqual(NOTE);
});

it('does not return an older version of a record that a newer app changed', async () => {
  services.fileStore.appendText(PATH, `\n${JSON.stringify({ ...NOTE, schemaVersion: 3 })}`);
  const { recordsById, unsupportedRecordsById } = await loadNotes();
  expect([recordsById.size, unsupportedRecordsById.size]).toEqual([0, 1]);
});
