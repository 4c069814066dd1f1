import { execSync } from 'node:child_process';

import { EMULATOR_PROJECT_ID } from '../endpoints';
import { requireExecutable } from './prerequisites';

export const EMULATOR_ARGUMENTS = [
  '--project',
  EMULATOR_PROJECT_ID,
  '--only',
  'auth,firestore,functions',
  '--log-verbosity',
  'QUIET',
];

export const EMULATOR_ENVIRONMENT = {
  // Without this, the Admin SDK looks for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  // The default of 10 s is too short on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // These two skip the CLI's online version checks.
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export function prepareEmulators(): void {
  requireExecutable('java');
  requireExecutable('firebase');
  execSync('npm run --silent build --workspace functions', { stdio: 'inherit' });
}
