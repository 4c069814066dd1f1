import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

import type { Test } from '@/modules/model/test-record';
import { convertToCloudSummary } from '@/modules/sync/cloud-format';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@dev/endpoints';
import { buildTest } from '@dev/sample-data/record-builders';

/** Test files share the emulator and its rules, so each test uses its own user IDs. */
export function createRulesEnvironment() {
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
}

/** The document that the app writes for `test`. */
export function buildSummaryDocument(userId: string, test: Test = buildTest()) {
  return { ...convertToCloudSummary({ ...test, userId }, 0), serverUpdatedAt: serverTimestamp() };
}
