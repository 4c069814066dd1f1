import type { ProgressListener } from '@/lib/utils/progress';

/** Receives a file's text in order, so that a large file is never whole in memory. */
export type ExportOutput = { writeChunk: (chunk: string) => void; onProgress: ProgressListener };
