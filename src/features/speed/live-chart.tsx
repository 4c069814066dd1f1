import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ThroughputChart } from '@/components/charts/throughput-chart';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';
import { useStores } from '@/hooks/app-context';
import type { SpeedTestState } from '@/modules/measurement/speed-test/speed-test-store';
import type { ThroughputPoint, TransferDirection } from '@/modules/model/speed-result';

import { useProgress } from './use-progress';

/** Redraws are throttled, because they share the JavaScript thread with the transfer. */
const REDRAW_INTERVAL_MS = 1000;

/** Returns the points up to the first one of the current redraw interval. */
function selectDrawnPoints({ progress }: SpeedTestState): ThroughputPoint[] {
  const points = progress?.points ?? [];
  const elapsedMs = points.at(-1)?.elapsedMs ?? 0;
  const intervalStartMs = elapsedMs - (elapsedMs % REDRAW_INTERVAL_MS);
  return points.slice(0, points.findIndex((point) => point.elapsedMs >= intervalStartMs) + 1);
}

export function LiveChart({ direction }: { direction: TransferDirection }): ReactElement {
  const points = useStore(useStores().speedTestStore, useShallow(selectDrawnPoints));
  const durationMs = useProgress('transferDurationMs');
  const elapsedMs = points.at(-1)?.elapsedMs ?? 0;
  const height = useIsCompactHeight() ? 84 : 170;

  return (
    <ThroughputChart
      direction={direction}
      points={points}
      height={height}
      progressRatio={durationMs ? Math.min(1, elapsedMs / durationMs) : 0}
    />
  );
}
