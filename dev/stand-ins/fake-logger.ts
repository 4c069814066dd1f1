import type { Logger } from '@/modules/device/logger';

export type FakeLogger = Logger & { entries: { message: string; error: unknown }[] };

export function createFakeLogger(): FakeLogger {
  const entries: FakeLogger['entries'] = [];
  return { entries, logError: (message, error) => entries.push({ message, error }) };
}
