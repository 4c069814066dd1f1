import * as indexedDb from 'idb-keyval';

import { createFakeFileStore, type FakeFileStore } from '@dev/stand-ins/fake-file-store';

/** Keeps the preview's files in IndexedDB, so that reloading the page is like relaunching the app. */
export async function loadBrowserFileStore(): Promise<FakeFileStore> {
  const textsByPath = new Map(await indexedDb.entries<string, string>());
  return createFakeFileStore(textsByPath, (path, text) => {
    void (text === null ? indexedDb.del(path) : indexedDb.set(path, text));
  });
}

export async function eraseBrowserStorage(): Promise<void> {
  localStorage.clear();
  await indexedDb.clear();
}
