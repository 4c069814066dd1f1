import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/hooks/toasts';
import { waitForDelay } from '@/lib/utils/timeouts';
import type { SharedFile } from '@/modules/device/file-sharer';

import { useServices } from './app-context';

const MUTATION_KEY = ['shareFile'];

/** Lets the busy state render before `createFile` occupies the JavaScript thread. */
const RENDER_DELAY_MS = 20;

export type CreateFile = () => SharedFile | Promise<SharedFile>;

type FileSharing = {
  /** Does nothing while another file is being created or shared. */
  shareFile: (createFile: CreateFile) => void;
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
  const { mutate, isPending: isSharing } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (createFile: CreateFile) => {
      await waitForDelay(clock, RENDER_DELAY_MS);
      await fileSharer.shareFile(await createFile());
    },
    onError: (error) => {
      logger.logError('Sharing a file failed', error);
      showErrorToast('Couldn’t share the file', {
        description: 'Check that this phone has free storage, then try again.',
      });
    },
    gcTime: 0,
  });

  function shareFile(createFile: CreateFile): void {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(createFile);
  }

  return { shareFile, isSharing, isDisabled };
}
