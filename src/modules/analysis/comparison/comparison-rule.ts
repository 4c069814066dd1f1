/** In the order in which they decide. */
const CONNECTION_METRICS = ['outageRatio', 'lossRatio'] as const;
const TRANSFER_METRICS = ['download', 'upload', 'stallRatio'] as const;
const DELAY_METRICS = [
  'typicalLatency',
  'slowRatio',
  'latency',
  'loadedLatency',
  'jitter',
] as const;
const METRICS = [...CONNECTION_METRICS, ...TRANSFER_METRICS, ...DELAY_METRICS];
export type ComparedMetric = (typeof METRICS)[number];

/** The largest difference that is too small to notice, in each metric's unit. */
const NEGLIGIBLE_DIFFERENCES: Record<ComparedMetric, number> = {
  outageRatio: 0.001,
  lossRatio: 0.02,
  download: 0,
  upload: 0,
  stallRatio: 0.001,
  typicalLatency: 5,
  slowRatio: 0.02,
  latency: 5,
  loadedLatency: 50,
  jitter: 15,
};

/** A larger difference in a connection ratio can be chance in a short run, but is never ignored. */
const LARGE_CONNECTION_DIFFERENCE = 0.2;

/** The same for a rise in `outageRatio`, so that no run is better beside a new outage. */
const LARGE_OUTAGE_INCREASE = 0.02;

/** No field may improve when a probe or speed sample is lost, so that no outcome does. */
export type Estimate = {
  value: number;
  isLowerBound?: boolean;
  /** The range that a repeated run could give. An infinite `high` means that it is unknown. */
  low: number;
  high: number;
  /** The factor by which another run's value must differ. */
  minChangeFactor: number;
};

/** What one side of a comparison measured. Ratios are from 0 to 1, speeds Mbit/s and delays ms. */
export type Estimates = Partial<Record<ComparedMetric, Estimate | null>>;

export type Change = 'better' | 'same' | 'worse';
export type MetricChange = Change | 'inconclusive';

export type MetricComparison = {
  metric: ComparedMetric;
  before: Estimate | null;
  after: Estimate | null;
  change: MetricChange;
};

export type EstimateComparison = {
  outcome: MetricChange | 'mixed';
  /** Each metric that either side measured, connection first. */
  metrics: MetricComparison[];
  /** The metrics that explain the outcome: at most one in each direction. */
  evidence: MetricComparison[];
};

function isSignificantlyHigher(metric: ComparedMetric, first: Estimate, second: Estimate): boolean {
  return (
    first.low > second.high &&
    first.value >= second.value * Math.max(first.minChangeFactor, second.minChangeFactor) &&
    first.value - second.value > NEGLIGIBLE_DIFFERENCES[metric]
  );
}

function getChange({ metric, before, after }: Omit<MetricComparison, 'change'>): MetricChange {
  if (before === null || after === null) return 'inconclusive';
  const isHigherBetter = metric === 'download' || metric === 'upload';
  if (isSignificantlyHigher(metric, after, before)) return isHigherBetter ? 'better' : 'worse';
  if (isSignificantlyHigher(metric, before, after)) return isHigherBetter ? 'worse' : 'better';
  return before.high === Infinity || after.high === Infinity ? 'inconclusive' : 'same';
}

function isConnectionMetric({ metric }: MetricComparison): boolean {
  return CONNECTION_METRICS.some((connectionMetric) => connectionMetric === metric);
}

function hasSignificantChange({ change }: MetricComparison): boolean {
  return change === 'better' || change === 'worse';
}

/** Returns the direction in which a metric counts when connection does not decide. */
function getDirection(comparison: MetricComparison): MetricChange {
  const { metric, before, after, change } = comparison;
  if (!isConnectionMetric(comparison) || before === null || after === null) return change;
  const maxIncrease =
    metric === 'outageRatio' ? LARGE_OUTAGE_INCREASE : LARGE_CONNECTION_DIFFERENCE;
  if (after.value - before.value > maxIncrease) return 'worse';
  return before.value - after.value > LARGE_CONNECTION_DIFFERENCE ? 'better' : 'same';
}

/** A significant difference in connection decides. Otherwise speed and delay do, and may be mixed. */
export function compareEstimates(before: Estimates, after: Estimates): EstimateComparison {
  const metrics = METRICS.filter((metric) => before[metric] || after[metric]).map((metric) => {
    const pair = { metric, before: before[metric] ?? null, after: after[metric] ?? null };
    return { ...pair, change: getChange(pair) };
  });

  const firstChange = metrics.find(hasSignificantChange);
  if (firstChange && isConnectionMetric(firstChange)) {
    return { outcome: firstChange.change, metrics, evidence: [firstChange] };
  }

  const evidence = ['worse', 'better'].flatMap(
    (direction) => metrics.find((metric) => getDirection(metric) === direction) ?? [],
  );
  if (firstChange) {
    return { outcome: evidence.length > 1 ? 'mixed' : firstChange.change, metrics, evidence };
  }
  const isComplete = metrics.length > 0 && metrics.every(({ change }) => change === 'same');
  return { outcome: isComplete ? 'same' : 'inconclusive', metrics, evidence };
}
