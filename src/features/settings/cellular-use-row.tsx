import dayjs from 'dayjs';
import Database from 'lucide-react-native/icons/database';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters, useServices, useStores } from '@/hooks/app-context';
import { runOnAbort } from '@/lib/utils/abort';
import { startInterval } from '@/lib/utils/interval';
import { sumMonthlyCellularBytes } from '@/modules/history/monthly-cellular-use';

const MONTH_CHECK_INTERVAL_MS = 60_000;

function getMonthStartMs(nowMs: number): number {
  return dayjs(nowMs).startOf('month').valueOf();
}

/** Timers stop in the background, so a change of visibility also reads the clock. */
function useMonthStartMs(): number {
  const { clock, visibilityMonitor } = useServices();
  const [monthStartMs, setMonthStartMs] = useState(() => getMonthStartMs(clock.getWallTimeMs()));

  useEffect(() => {
    function updateMonth(): void {
      setMonthStartMs(getMonthStartMs(clock.getWallTimeMs()));
    }
    const controller = new AbortController();
    startInterval(clock, MONTH_CHECK_INTERVAL_MS, controller.signal, updateMonth);
    runOnAbort(controller.signal, visibilityMonitor.subscribe(updateMonth));
    return () => controller.abort();
  }, [clock, visibilityMonitor]);
  return monthStartMs;
}

/** A survey's record is saved only when it pauses or ends, so its run supplies the live count. */
function useMonthlyCellularBytes(): number {
  const { historyStore, surveyStore } = useStores();
  const monthStartMs = useMonthStartMs();
  const testsById = useStore(historyStore, (state) => state.testsById);
  const runTestId = useStore(surveyStore, (state) => state.run?.testId);

  const storedByteCount = useMemo(() => {
    const otherTests = [...testsById.values()].filter((test) => test.id !== runTestId);
    return sumMonthlyCellularBytes(otherTests, monthStartMs);
  }, [testsById, runTestId, monthStartMs]);

  const runByteCount = useStore(surveyStore, ({ run }) => {
    const test = run && testsById.get(run.testId);
    if (!run || !test) return 0;
    const { cellularBytesUsed, events } = run;
    const endedAt = events.at(-1)?.timestamp ?? null;
    return sumMonthlyCellularBytes(
      [{ startedAt: test.startedAt, endedAt, cellularBytesUsed }],
      monthStartMs,
    );
  });
  return storedByteCount + runByteCount;
}

export function CellularUseRow(): ReactElement {
  const { formatBytes } = useFormatters();
  const byteCount = useMonthlyCellularBytes();
  return (
    <ListRow
      leading={<IconTile icon={Database} />}
      title="Cellular data this month"
      value={formatBytes(byteCount).text}
      subtitle="Used by your tests, including deleted and synced ones."
    />
  );
}
