import { existsSync } from 'node:fs';
import path from 'node:path';

const PREREQUISITES = {
  java: { executableNames: ['java'], description: 'Java 17 or later' },
  firebase: { executableNames: ['firebase'], description: 'the Firebase CLI' },
  iperf3: { executableNames: ['iperf3'], description: 'iperf3' },
  chromium: {
    executableNames: ['chromium', 'chromium-browser', 'google-chrome'],
    description: 'Chromium (or set CHROMIUM_PATH)',
  },
};

/** Returns the prerequisite's path, or prints one line that names it and exits. */
export function requireExecutable(name: keyof typeof PREREQUISITES): string {
  const { executableNames, description } = PREREQUISITES[name];
  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => executableNames.map((fileName) => path.join(directory, fileName)))
    .find(existsSync);
  if (executablePath !== undefined) return executablePath;

  console.error(`Missing prerequisite: ${description} is not on PATH.`);
  process.exit(1);
}

export function getChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? requireExecutable('chromium');
}
