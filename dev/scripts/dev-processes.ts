import { spawn } from 'node:child_process';

import { EMULATOR_ARGUMENTS, EMULATOR_ENVIRONMENT, prepareEmulators } from './emulator-command';
import { requireExecutable } from './prerequisites';

type DevProcess = { command: [string, ...string[]]; environment?: Record<string, string> };

/** Runs the emulators beside `devProcesses`. Ctrl-C, or the exit of any one, stops them all. */
export function startDevProcesses(firebaseConfigPath: string, devProcesses: DevProcess[]): void {
  requireExecutable('iperf3');
  prepareEmulators();

  const emulatorProcess: DevProcess = {
    command: ['firebase', 'emulators:start', '--config', firebaseConfigPath, ...EMULATOR_ARGUMENTS],
    environment: EMULATOR_ENVIRONMENT,
  };
  const children = [emulatorProcess, ...devProcesses].map(
    ({ command: [executable, ...commandArguments], environment }) =>
      spawn(executable, commandArguments, {
        env: { ...process.env, ...environment },
        stdio: 'inherit',
      }),
  );

  // Each child is signalled once, because a later second signal aborts the emulators' shutdown.
  function stopChildren(exitCode: number): void {
    process.exitCode ??= exitCode;
    for (const child of children.splice(0)) child.kill('SIGINT');
  }

  for (const child of children) child.on('exit', (exitCode) => stopChildren(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopChildren(0));
}
