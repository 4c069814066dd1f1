import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth';

import { DEFAULT_FUNCTION_REGION } from '@/lib/firebase/firebase-settings';

import { createEmulatorClients } from '../emulators/emulator-clients';
import { createEmulatorFunctionUrlResolver } from '../emulators/emulator-settings';
import { TEST_LOGIN } from '../emulators/test-login';
import { LOOPBACK_HOST } from '../endpoints';

const POLL_INTERVAL_MS = 500;

async function seedTestLogin(): Promise<void> {
  const { auth } = createEmulatorClients(LOOPBACK_HOST, inMemoryPersistence);
  await createUserWithEmailAndPassword(auth, TEST_LOGIN.email, TEST_LOGIN.password);
}

/** Does not keep the process alive, so a failed start still exits. */
export async function waitForResponse(url: string): Promise<void> {
  while ((await fetch(url).catch(() => null))?.ok !== true) {
    await waitForTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/** The functions load last, so an answer from one means that every emulator is ready. */
export async function seedEmulatorsWhenReady(): Promise<void> {
  const getFunctionUrl = createEmulatorFunctionUrlResolver(LOOPBACK_HOST);
  await waitForResponse(getFunctionUrl(DEFAULT_FUNCTION_REGION, 'iperf'));
  await seedTestLogin();
}
