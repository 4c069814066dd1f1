import type { FirebaseSettings, FunctionUrlResolver } from '@/lib/firebase/firebase-settings';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '@dev/endpoints';

/** The emulators accept any API key and app ID. */
export const EMULATOR_SETTINGS: FirebaseSettings = {
  apiKey: 'emulator-api-key',
  projectId: EMULATOR_PROJECT_ID,
  appId: 'emulator-app-id',
};

/** `host` is loopback, or the computer's LAN address for a development build on a phone. */
export function createEmulatorFunctionUrlResolver(host: string): FunctionUrlResolver {
  return (region, functionName) =>
    `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${region}/${functionName}`;
}
