import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { EMULATOR_ARGUMENTS, EMULATOR_ENVIRONMENT, prepareEmulators } from './emulator-command';
import { requireExecutable } from './prerequisites';

/** Runs the emulators beside `commands`. Ctrl-C, or the exit of any one process, stops them all. */
export function startDevProcesses(
  firebaseConfigPath: string,
  commands: ConcurrentlyCommandInput[],
): void {
  requireExecutable('iperf3');
  prepareEmulators();

  const emulatorCommand = {
    name: 'firebase',
    command: `firebase emulators:start --config ${firebaseConfigPath} ${EMULATOR_ARGUMENTS.join(' ')}`,
    env: EMULATOR_ENVIRONMENT,
  };
  const { result } = concurrently([emulatorCommand, ...commands], {
    killOthersOn: ['failure', 'success'],
    killSignal: 'SIGINT',
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}
