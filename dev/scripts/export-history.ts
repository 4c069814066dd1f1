// Opens a copy of a phone's document directory with the app's own code, and prints History as CSV.
import { existsSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { deviceLogger } from '@/lib/device/logger';
import { systemClock } from '@/lib/utils/clock';
import { createTimeSlicer } from '@/lib/utils/time-slicer';
import { exportHistory } from '@/modules/export/export-file';
import { listFinishedTests } from '@/modules/history/finished-tests';
import { createHistoryStore } from '@/modules/history/history-store';

import { loadDirectoryFileStore } from '../stand-ins/directory-file-store';
import { joinChunks } from '../stand-ins/fake-file-sharer';

const USAGE = 'Usage: npm run --silent export:history -- DIRECTORY';
const EXPECTED_ENTRIES = ['index.jsonl', 'events', 'settings.json'];

function parseDirectoryArgument(): string {
  const [argument, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (argument === undefined || extraArguments.length > 0) throw new Error(USAGE);

  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  const directoryPath = resolve(process.env.INIT_CWD ?? '', argument);
  if (!statSync(directoryPath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${directoryPath}: no such directory`);
  }
  if (!EXPECTED_ENTRIES.some((name) => existsSync(join(directoryPath, name)))) {
    throw new Error(
      `${directoryPath}: not a Wayping document directory; it has none of ${EXPECTED_ENTRIES.join(', ')}`,
    );
  }
  return directoryPath;
}

async function printHistory(): Promise<void> {
  const fileStore = loadDirectoryFileStore(parseDirectoryArgument());
  const historyStore = createHistoryStore({ fileStore, clock: systemClock, logger: deviceLogger });
  await historyStore.getState().loadHistory();
  const { testsById, unsupportedTestsById } = historyStore.getState();
  for (const { id, schemaVersion, deleted } of unsupportedTestsById.values()) {
    if (!deleted) console.error(`Skipped unsupported testId=${id}, schemaVersion=${schemaVersion}`);
  }

  const context = { fileStore, timeSlicer: createTimeSlicer(systemClock), onProgress: () => {} };
  const file = exportHistory(context, listFinishedTests(testsById), 'comma', Date.now());
  const { content } = await joinChunks(file);
  // Unlike `process.stdout.write`, `console.log` ignores a closed pipe. It adds the final newline.
  console.log(content.slice(0, -1));
}

printHistory().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
