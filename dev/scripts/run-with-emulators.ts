// Runs the shell command in the arguments while the Firebase emulators are up.
import { spawnSync } from 'node:child_process';

import { EMULATOR_ARGUMENTS, EMULATOR_ENVIRONMENT, prepareEmulators } from './emulator-command';

const command = process.argv.slice(2).join(' ');

prepareEmulators();
const { status } = spawnSync('firebase', ['emulators:exec', ...EMULATOR_ARGUMENTS, command], {
  env: { ...process.env, ...EMULATOR_ENVIRONMENT },
  stdio: 'inherit',
});
process.exit(status ?? 1);
