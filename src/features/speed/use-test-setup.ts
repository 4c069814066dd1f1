import { useStores } from '@/hooks/app-context';
import { useActiveTestType } from '@/hooks/use-active-test-type';
import { useNetworkType } from '@/hooks/use-network-type';
import { type ServerSelection, useSelectedServer } from '@/hooks/use-selected-server';
import { useSetting } from '@/hooks/use-setting';
import type { SpeedTestOptions } from '@/modules/model/speed-result';
import { resolveOptions } from '@/modules/servers/server-selection';

export type TestSetup = ServerSelection & {
  options: SpeedTestOptions;
  canStart: boolean;
  startTest: () => void;
};

/** The test that Start would run now. */
export function useTestSetup(): TestSetup {
  const { speedTestStore } = useStores();
  const isAnotherTestActive = useActiveTestType() !== null;
  const isOnline = useNetworkType() !== 'none';
  const selection = useSelectedServer();
  const [storedOptions] = useSetting('speedTestOptions');
  const options = resolveOptions(storedOptions, selection.server);

  return {
    ...selection,
    options,
    canStart: isOnline && !isAnotherTestActive,
    startTest: () => speedTestStore.getState().startTest(selection.server, options),
  };
}
