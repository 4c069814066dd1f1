import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

import type { TestRecord } from '@/modules/model/test-record';
import { encodeDocument } from '@/modules/sync/cloud-format';
import { TEST_DOCUMENT_FIELD_NAMES } from '@/modules/sync/test-collection';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@dev/endpoints';
import { buildTest } from '@dev/sample-data/record-builders';

export const EMPTY_CHUNK = { schemaVersion: 2, content: '[]' };

/** Test files share the emulator and its rules, so each test uses its own user IDs. */
export function createRulesEnvironment() {
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
}

/** The document that the app writes for `test`. */
export function buildTestDocument(userId: string, test: TestRecord = buildTest()) {
  const data = encodeDocument({ ...test, userId }, TEST_DOCUMENT_FIELD_NAMES, 0);
  return { ...data, serverUpdatedAt: serverTimestamp() };
}
