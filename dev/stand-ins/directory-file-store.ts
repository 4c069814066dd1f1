import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

import { createFakeFileStore, type FakeFileStore } from './fake-file-store';

const APP_FILE_PATTERN = /\.(jsonl?|tmp)$/;

/** Copies a phone's files into memory, so that no write reaches `directoryPath`. */
export function loadDirectoryFileStore(directoryPath: string): FakeFileStore {
  const textsByPath = new Map<string, string>();
  for (const path of readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })) {
    const fullPath = join(directoryPath, path);
    if (APP_FILE_PATTERN.test(path) && statSync(fullPath).isFile()) {
      textsByPath.set(path.replaceAll(sep, '/'), readFileSync(fullPath, 'utf8'));
    }
  }
  return createFakeFileStore(textsByPath);
}
