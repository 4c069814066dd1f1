import { z } from 'zod';

import type { Logger } from '@/modules/device/logger';
import type { FileStore } from '@/modules/storage/file-store';
import { parseJson, serializeJson } from '@/modules/storage/json-codec';
import { readReplacedFile, replaceFile } from '@/modules/storage/replace-file';

const SESSION_PATH = 'session.json';

const sessionSchema = z.object({
  userId: z.string(),
  /** Empty unless `status` is `active`. */
  email: z.string(),
  /** Stays `active` when the sign-in expires, because the user did not sign out. */
  status: z.enum(['active', 'signedOut', 'deleted']),
  /** Set from the start of an account deletion until it is known to have finished. */
  pendingDeletion: z.object({ shouldKeepTests: z.boolean() }).nullable().default(null),
});
/** This phone's latest sign-in. It holds no credential. */
export type Session = z.infer<typeof sessionSchema>;

type SessionDependencies = { fileStore: FileStore; logger: Logger };

/** Resolves to null when the file is missing or unreadable. */
export async function readSession({
  fileStore,
  logger,
}: SessionDependencies): Promise<Session | null> {
  try {
    return parseJson((await readReplacedFile(fileStore, SESSION_PATH)) ?? '', sessionSchema);
  } catch (error) {
    logger.logError(`Reading path=${SESSION_PATH} failed`, error);
    return null;
  }
}

/** Only logs a failure, because signing in and out must work on a full disk. */
export function writeSession({ fileStore, logger }: SessionDependencies, session: Session): void {
  try {
    replaceFile(fileStore, SESSION_PATH, serializeJson(session));
  } catch (error) {
    // The previous file would give the next launch's tests to the account that signed out.
    if (session.status === 'signedOut') fileStore.deleteFile(SESSION_PATH);
    logger.logError(`Writing path=${SESSION_PATH} failed`, error);
  }
}
