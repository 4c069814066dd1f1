import { File } from 'expo-file-system';

import { StorageError } from '@/lib/utils/storage-error';

import { deviceFileStore } from './file-store';

// These tests run on the in-memory native module that expo-file-system ships for Jest.
describe('device file store', () => {
  it('reads a missing file as null', async () => {
    expect(await deviceFileStore.readText('missing.json')).toBeNull();
  });

  it('creates the directory of a new file', () => {
    deviceFileStore.appendText('created/a.jsonl', 'a');
    expect(deviceFileStore.listFileNames('created')).toEqual(['a.jsonl']);
  });

  it('appends after the existing text', async () => {
    deviceFileStore.appendText('appended.jsonl', 'first');
    deviceFileStore.appendText('appended.jsonl', ' second');
    expect(await deviceFileStore.readText('appended.jsonl')).toBe('first second');
  });

  it('replaces the existing text on write', async () => {
    deviceFileStore.writeText('written.json', 'a longer text');
    deviceFileStore.writeText('written.json', 'short');
    expect(await deviceFileStore.readText('written.json')).toBe('short');
  });

  it.each(['writeText', 'appendText'] as const)('throws a StorageError when %s fails', (method) => {
    jest.spyOn(File.prototype, 'create').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    expect(() => deviceFileStore[method]('refused.json', 'text')).toThrow(StorageError);
  });

  it('moves a file over an existing one', async () => {
    deviceFileStore.writeText('moved.json', 'previous');
    deviceFileStore.writeText('moved.json.tmp', 'next');
    deviceFileStore.moveFile('moved.json.tmp', 'moved.json');
    expect(await deviceFileStore.readText('moved.json')).toBe('next');
  });

  it('deletes a file', async () => {
    deviceFileStore.writeText('deleted.json', 'text');
    deviceFileStore.deleteFile('deleted.json');
    expect(await deviceFileStore.readText('deleted.json')).toBeNull();
  });

  it('ignores the deletion of a missing file', () => {
    expect(() => deviceFileStore.deleteFile('missing.json')).not.toThrow();
  });

  it('lists a missing directory as empty', () => {
    expect(deviceFileStore.listFileNames('missing')).toEqual([]);
  });
});
