import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/hooks/toasts';
import { CancellationError, createTimeSlicer, type LongTask } from '@/lib/utils/time-slicer';
import type { SharedFile } from '@/modules/device/file-sharer';

import { useServices } from './app-context';
import { useTaskCancellation } from './use-task-cancellation';

const MUTATION_KEY = ['shareFile'];

export type CreateFile = (task: LongTask) => SharedFile | Promise<SharedFile>;

type FileSharing = {
  /** Does nothing while another file is being created or shared. */
  shareFile: (createFile: CreateFile) => void;
  /** Stops the task of `createFile`, as unmounting does. */
  cancelFile: () => void;
  /** Null unless the task of `createFile` has reported progress and is unfinished. */
  progressPercent: number | null;
  /** Whether this hook's own file is being created or shared. */
  isSharing: boolean;
  /** Whether any file is being created or shared. */
  isDisabled: boolean;
};

/** Reports a failure but no success, because the share sheet does not say whether it was cancelled. */
export function useShareFile(): FileSharing {
  const { fileSharer, clock, logger } = useServices();
  const queryClient = useQueryClient();
  const isDisabled = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const { startTask, cancelTask } = useTaskCancellation();
  const [progressPercent, setProgressPercent] = useState<number | null>(null);

  function createTask(signal: AbortSignal): LongTask {
    let lastPercent: number | null = null;
    return {
      timeSlicer: createTimeSlicer(clock, signal),
      onProgress: (ratio) => {
        const percent = ratio < 1 ? Math.floor(100 * ratio) : null;
        // React queues repeated values too, and a task can report thousands in one slice.
        if (percent !== lastPercent) setProgressPercent(percent);
        lastPercent = percent;
      },
    };
  }

  const { mutate, isPending: isSharing } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (createFile: CreateFile) => {
      const signal = await startTask();
      await fileSharer.shareFile(await createFile(createTask(signal)));
    },
    onError: (error) => {
      if (error instanceof CancellationError) return;
      logger.logError('Sharing a file failed', error);
      showErrorToast('Couldn’t share the file', {
        description: 'Check that this phone has free storage, then try again.',
      });
    },
    onSettled: () => setProgressPercent(null),
    gcTime: 0,
  });

  function shareFile(createFile: CreateFile): void {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(createFile);
  }

  return { shareFile, cancelFile: cancelTask, progressPercent, isSharing, isDisabled };
}
