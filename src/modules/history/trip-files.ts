import type { FileStore } from '@/modules/storage/file-store';

const TRIP_DIRECTORY = 'trips';
const TRIP_FILE_SUFFIX = '.json';

/** A trip file caches what an event file yields, so replacing or deleting that deletes it first. */
export function getTripFilePath(testId: string): string {
  return `${TRIP_DIRECTORY}/${testId}${TRIP_FILE_SUFFIX}`;
}

export function listTripFileTestIds(fileStore: FileStore): string[] {
  return fileStore
    .listFileNames(TRIP_DIRECTORY)
    .map((fileName) => fileName.slice(0, -TRIP_FILE_SUFFIX.length));
}
