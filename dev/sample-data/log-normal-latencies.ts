import { probit } from 'simple-statistics';

const SIGMA = 0.3;

export type LatencyDistribution = {
  medianMs: number;
  /** The correlation between the log latencies of successive probes. */
  correlation?: number;
  lossRatio?: number;
  /** The mean number of probes in a run of losses. By default, losses are independent. */
  lossBurstLength?: number;
};

/** Draws `count` successive probes from a log-normal distribution. Null is a lost probe. */
export function drawLatenciesMs(
  getRandom: () => number,
  count: number,
  distribution: LatencyDistribution,
): (number | null)[] {
  const { medianMs, correlation = 0, lossRatio = 0 } = distribution;
  const recoveryProbability = 1 / (distribution.lossBurstLength ?? 1 / (1 - lossRatio));
  const lossProbability = (recoveryProbability * lossRatio) / (1 - lossRatio);
  let zScore = probit(getRandom());
  let isLost = getRandom() < lossRatio;

  return Array.from({ length: count }, () => {
    zScore = correlation * zScore + Math.sqrt(1 - correlation ** 2) * probit(getRandom());
    isLost = getRandom() < (isLost ? 1 - recoveryProbability : lossProbability);
    return isLost ? null : medianMs * Math.exp(SIGMA * zScore);
  });
}
