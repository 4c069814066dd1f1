import { createTombstone } from '@/modules/model/test-record';
import { buildTest } from '@dev/sample-data/record-builders';
import { createFakeServices } from '@dev/stand-ins/fake-services';

import { createStores } from './stores';

function createPhoneWithSharedCopy() {
  const services = createFakeServices();
  const history = createStores(services).historyStore.getState();
  history.saveTest(buildTest({ id: 'stored' }));
  services.fileSharer.hasSharedCopy = true;
  return { history, fileSharer: services.fileSharer };
}

describe('the last exported file', () => {
  it('is deleted when the tombstone of a stored test arrives', () => {
    const { history, fileSharer } = createPhoneWithSharedCopy();
    history.saveTest(createTombstone(buildTest({ id: 'stored' }), 0));
    expect(fileSharer.hasSharedCopy).toBe(false);
  });

  it('is kept when the tombstone of an unknown test arrives', () => {
    const { history, fileSharer } = createPhoneWithSharedCopy();
    history.saveTest(createTombstone(buildTest({ id: 'unknown' }), 0));
    expect(fileSharer.hasSharedCopy).toBe(true);
  });
});
