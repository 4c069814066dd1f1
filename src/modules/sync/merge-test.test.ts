import { buildTest } from '@dev/sample-data/record-builders';

import { mergeTest } from './merge-test';

describe('mergeTest', () => {
  it.each([
    ['a later local edit', { updatedAt: 2 }, { updatedAt: 1 }, 'local'],
    ['a later remote edit', { updatedAt: 1 }, { updatedAt: 2 }, 'remote'],
    ['an edit after a deletion', { updatedAt: 2 }, { updatedAt: 1, deleted: true }, 'local'],
    ['a local tombstone in a tie', { deleted: true }, {}, 'local'],
    ['a remote tombstone in a tie', {}, { deleted: true }, 'remote'],
    ["the server's edit in a tie", {}, {}, 'remote'],
    ["the server's tombstone in a tie", { deleted: true }, { deleted: true }, 'remote'],
  ])('chooses %s', (_, localFields, remoteFields, expectedName) => {
    const localTest = buildTest({ name: 'local', ...localFields });
    const remoteTest = buildTest({ name: 'remote', ...remoteFields });
    expect(mergeTest(localTest, remoteTest).name).toBe(expectedName);
  });
});
