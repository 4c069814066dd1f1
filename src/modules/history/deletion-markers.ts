import { z } from 'zod';

import type { FileStore } from '@/modules/storage/file-store';

const MARKER_DIRECTORY = 'deletions';

/** `everywhere` leaves a tombstone, which syncs. `thisPhone` leaves no record. */
const deletionScopeSchema = z.enum(['everywhere', 'thisPhone']);
export type DeletionScope = z.infer<typeof deletionScopeSchema>;

const deletionMarkerSchema = z.object({
  testId: z.string(),
  scope: deletionScopeSchema,
  deletedAt: z.coerce.number(),
});

/**
 * A deletion that the next launch completes if the index lacks it. It is stored as the name of an
 * empty file, which needs no data block on a full disk and has no content to lose in a power cut.
 */
export type DeletionMarker = z.infer<typeof deletionMarkerSchema>;

function getMarkerPath({ testId, scope, deletedAt }: DeletionMarker): string {
  return `${MARKER_DIRECTORY}/${testId}.${scope}.${Math.floor(deletedAt)}`;
}

export function writeMarker(fileStore: FileStore, marker: DeletionMarker): void {
  fileStore.writeText(getMarkerPath(marker), '');
}

export function deleteMarker(fileStore: FileStore, marker: DeletionMarker): void {
  fileStore.deleteFile(getMarkerPath(marker));
}

export function listMarkers(fileStore: FileStore): DeletionMarker[] {
  return fileStore.listFileNames(MARKER_DIRECTORY).flatMap((fileName) => {
    const [testId, scope, deletedAt] = fileName.split('.');
    return deletionMarkerSchema.safeParse({ testId, scope, deletedAt }).data ?? [];
  });
}
