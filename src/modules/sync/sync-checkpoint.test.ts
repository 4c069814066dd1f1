import { readFileSync } from 'node:fs';

import { createFakeServices } from '@dev/stand-ins/fake-services';

import { loadCheckpoint } from './sync-checkpoint';

const CHECKPOINT_PATH = 'sync/user-1.json';
const FORMAT_1_CHECKPOINT = JSON.parse(
  readFileSync(`tests/fixtures/format-1/phone/${CHECKPOINT_PATH}`, 'utf8'),
);

function loadStoredCheckpoint(storedCheckpoint: object) {
  const services = { ...createFakeServices(), appVersion: FORMAT_1_CHECKPOINT.appVersion };
  services.fileStore.writeText(CHECKPOINT_PATH, JSON.stringify(storedCheckpoint));
  return loadCheckpoint(services, 'user-1');
}

describe('loadCheckpoint', () => {
  it('keeps the cursor and last sync time of format 1', async () => {
    expect(await loadStoredCheckpoint(FORMAT_1_CHECKPOINT)).toMatchObject({
      lastSyncedAt: 1781524805020,
      collections: {
        tests: {
          cursor: { serverUpdatedAtUs: 1767225600021000, id: 'too-short' },
          cursorMovedAt: 1781524800020,
        },
      },
    });
  });

  it('queues the queued and unreadable tests of format 1', async () => {
    const { collections } = await loadStoredCheckpoint({
      ...FORMAT_1_CHECKPOINT,
      queuedTestIds: ['queued'],
      unreadableTestIds: ['unreadable'],
    });
    expect(collections.tests?.queuedIds).toEqual(new Set(['queued', 'unreadable']));
  });

  it('starts without a cursor when the checkpoint has a newer version', async () => {
    const { collections } = await loadStoredCheckpoint({
      ...FORMAT_1_CHECKPOINT,
      schemaVersion: 3,
    });
    expect(collections).toEqual({});
  });
});
