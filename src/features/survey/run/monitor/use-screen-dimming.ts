import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app-context';

const DIM_DELAY_MS = 15_000;

type ScreenDimming = { isDimmed: boolean; wakeScreen: () => void };

/** While `isEnabled`, dims the screen DIM_DELAY_MS after each wake. Disabling or unmounting restores it. */
export function useScreenDimming(isEnabled: boolean): ScreenDimming {
  const { clock, screenDimmer } = useServices();
  const [isDimmed, setIsDimmed] = useState(false);
  const [wakeCount, setWakeCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return undefined;

    function applyDimming(shouldDim: boolean): void {
      screenDimmer.setDimmed(shouldDim);
      setIsDimmed(shouldDim);
    }

    const cancelTimeout = clock.startTimeout(() => applyDimming(true), DIM_DELAY_MS);
    return () => {
      cancelTimeout();
      applyDimming(false);
    };
  }, [isEnabled, wakeCount, clock, screenDimmer]);

  return { isDimmed, wakeScreen: () => setWakeCount((count) => count + 1) };
}
