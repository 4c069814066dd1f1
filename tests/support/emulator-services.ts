// It comes first, because firebase/auth captures `fetch` when it loads.
import './disable-keep-alive';

import { inMemoryPersistence } from 'firebase/auth';

import { createCloudServices } from '@/lib/firebase/cloud-services';
import { createEmulatorClients } from '@dev/emulators/emulator-clients';
import { LOOPBACK_HOST } from '@dev/endpoints';

/** One signed-out phone's real Firebase adapters, connected to the emulators. */
export function createEmulatorServices() {
  const appName = crypto.randomUUID();
  return createCloudServices(createEmulatorClients(LOOPBACK_HOST, inMemoryPersistence, appName));
}
