import * as indexedDb from 'idb-keyval';

import { createFakeFileStore, type FakeFileStore } from '@dev/stand-ins/fake-file-store';

/** Keeps the preview's files in IndexedDB, so that reloading the page is like relaunching the app. */
export async function loadBrowserFileStore(): Promise<FakeFileStore> {
  const textsByPath = new Map(await indexedDb.entries<string, string>());
  const changedPaths = new Set<string>();

  // One transaction for each file would take many seconds for a large sample history.
  function storeChanges(): void {
    void indexedDb.setMany([...textsByPath].filter(([path]) => changedPaths.has(path)));
    void indexedDb.delMany([...changedPaths].filter((path) => !textsByPath.has(path)));
    changedPaths.clear();
  }

  return createFakeFileStore(textsByPath, (path) => {
    if (changedPaths.size === 0) queueMicrotask(storeChanges);
    changedPaths.add(path);
  });
}

export async function eraseBrowserStorage(): Promise<void> {
  localStorage.clear();
  await indexedDb.clear();
}
