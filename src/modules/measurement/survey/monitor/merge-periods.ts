import { type DegradedPeriod, type Period, sumPeriods } from '@/modules/model/monitor-summary';

/** Splits `periods` at its widest gaps, into at most `maxGroupCount` groups. */
function groupPeriods<Item extends Period>(
  periods: readonly Item[],
  maxGroupCount: number,
): Item[][] {
  const startIndexes = periods
    .map(({ startTimestamp }, index) => ({
      index,
      gapMs: startTimestamp - (periods[index - 1]?.endTimestamp ?? -Number.MAX_VALUE),
    }))
    .sort((first, second) => second.gapMs - first.gapMs)
    .slice(0, maxGroupCount)
    .map(({ index }) => index)
    .sort((first, second) => first - second);
  return startIndexes.map((startIndex, index) =>
    periods.slice(startIndex, startIndexes[index + 1]),
  );
}

function mergeGroup(group: readonly Period[]): Period {
  return {
    startTimestamp: Math.round(group[0]?.startTimestamp ?? 0),
    endTimestamp: Math.round(group.at(-1)?.endTimestamp ?? 0),
    ...sumPeriods(group),
  };
}

/** Merges the closest periods until `maxCount` remain. Their counts and durations keep their sums. */
export function mergePeriods(periods: readonly Period[], maxCount: number): Period[] {
  return groupPeriods(periods, maxCount).map(mergeGroup);
}

/** Like `mergePeriods`. A merged period keeps a cause only if all of its parts have it. */
export function mergeDegradedPeriods(
  periods: readonly DegradedPeriod[],
  maxCount: number,
): DegradedPeriod[] {
  return groupPeriods(periods, maxCount).map((group) => {
    const [cause, otherCause] = new Set(group.map((period) => period.cause));
    return { ...mergeGroup(group), cause: cause && !otherCause ? cause : 'unknown' };
  });
}
