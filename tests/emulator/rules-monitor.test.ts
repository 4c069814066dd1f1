import {
  assertFails,
  assertSucceeds,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';

import { buildLargestMonitorSummary } from '@dev/sample-data/monitor-builders';
import { buildTest, START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { buildTestDocument, createRulesEnvironment } from '@tests/support/rules-environment';

const MONITOR = buildTest({
  type: 'monitor',
  monitorSummary: buildLargestMonitorSummary(START_TIMESTAMP),
});

let environment: RulesTestEnvironment;
let ownerId: string;

function getMonitorDocument(userId: string) {
  return environment
    .authenticatedContext(userId)
    .firestore()
    .doc(`users/${ownerId}/tests/${MONITOR.id}`);
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

beforeEach(() => {
  ownerId = crypto.randomUUID();
});

afterAll(() => environment.cleanup());

describe('the largest monitor', () => {
  it('can be written by its owner', () =>
    assertSucceeds(getMonitorDocument(ownerId).set(buildTestDocument(ownerId, MONITOR))));

  it('cannot be written by another user', () =>
    assertFails(getMonitorDocument('other-user').set(buildTestDocument(ownerId, MONITOR))));

  it('cannot be read by another user', () => assertFails(getMonitorDocument('other-user').get()));
});
