import type { ConnectionMetric } from './connection-measurements';

export const ACTIVITIES = ['browsing', 'streaming', 'videoCalls', 'gaming'] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** A speed must reach a limit, in Mbit/s. A delay, in ms, and a loss ratio must stay under it. */
export type Threshold = { metric: ConnectionMetric; goodLimit: number; fairLimit: number };

/** docs/analysis.md gives the reasons for these values. */
export const ACTIVITY_THRESHOLDS: Record<Activity, readonly Threshold[]> = {
  browsing: [
    { metric: 'download', goodLimit: 5, fairLimit: 1 },
    { metric: 'latency', goodLimit: 150, fairLimit: 400 },
    { metric: 'loadedLatency', goodLimit: 400, fairLimit: 1000 },
  ],
  streaming: [
    { metric: 'download', goodLimit: 15, fairLimit: 5 },
    { metric: 'latency', goodLimit: 400, fairLimit: 1000 },
  ],
  videoCalls: [
    { metric: 'download', goodLimit: 3, fairLimit: 1.5 },
    { metric: 'upload', goodLimit: 3, fairLimit: 1.5 },
    { metric: 'latency', goodLimit: 150, fairLimit: 300 },
    { metric: 'loadedLatency', goodLimit: 300, fairLimit: 600 },
    { metric: 'jitter', goodLimit: 30, fairLimit: 50 },
    { metric: 'loss', goodLimit: 0.01, fairLimit: 0.05 },
  ],
  gaming: [
    { metric: 'download', goodLimit: 5, fairLimit: 3 },
    { metric: 'upload', goodLimit: 1, fairLimit: 0.5 },
    { metric: 'latency', goodLimit: 60, fairLimit: 150 },
    { metric: 'loadedLatency', goodLimit: 100, fairLimit: 250 },
    { metric: 'jitter', goodLimit: 15, fairLimit: 30 },
    { metric: 'loss', goodLimit: 0.01, fairLimit: 0.03 },
  ],
};
