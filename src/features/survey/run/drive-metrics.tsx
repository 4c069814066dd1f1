import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/components/formatters-context';
import { useNativeViews } from '@/components/native-views-context';
import { Text, type TextColor } from '@/components/text';
import { radii, spacing } from '@/components/theme';
import { useIsCompactHeight } from '@/components/use-is-compact-height';
import type { DriveMode } from '@/modules/model/survey-summary';
import type { StreamStatus } from '@/modules/survey/survey-state';

import { useLiveSurvey, useRun } from '../use-run';
import { NO_REPLY, useLiveLatency } from './use-live-latency';

const STREAM_PRESENTATIONS: Record<StreamStatus, { label: string; color: TextColor }> = {
  loading: { label: 'Video loading', color: 'secondary' },
  playing: { label: 'Video playing', color: 'secondary' },
  stalled: { label: 'Video stalling', color: 'poor' },
  serviceError: { label: 'No video', color: 'secondary' },
};

type LargeMetricProps = { label: string; value: string; color?: TextColor };

/** Readable at arm's length. */
function LargeMetric({ label, value, color }: LargeMetricProps): ReactElement {
  const isCompact = useIsCompactHeight();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.column}>
      <Text variant={isCompact ? 'body' : 'bodyLarge'} color="secondary">
        {label}
      </Text>
      <Text variant={isCompact ? 'metricLarge' : 'metricExtraLarge'} color={color}>
        {value}
      </Text>
    </View>
  );
}

function QualityMetrics(): ReactElement {
  const { formatInteger, formatLatency } = useFormatters();
  const hasNoReply = useLiveLatency() === NO_REPLY;
  const latencyMs = useRun((run) => run.latencyMs);
  const segmentCount = useLiveSurvey((state) => state.degradedSegmentCount);
  return (
    <>
      <LargeMetric
        label={hasNoReply ? NO_REPLY.text : 'Latency, ms'}
        value={formatLatency(latencyMs).value}
      />
      <LargeMetric label="Weak spots" value={formatInteger(segmentCount)} />
    </>
  );
}

function SpeedMetrics(): ReactElement {
  const { formatSpeed } = useFormatters();
  const sample = useRun((run) => run.summary.lastSpeedSample);
  const { unit } = formatSpeed(0);
  return (
    <>
      <LargeMetric
        label={`Download, ${unit}`}
        value={formatSpeed(sample?.speedDownMbps ?? null).value}
      />
      <LargeMetric
        label={`Upload, ${unit}`}
        value={formatSpeed(sample?.speedUpMbps ?? null).value}
      />
    </>
  );
}

function StreamMetrics(): ReactElement {
  const { VideoView } = useNativeViews();
  const { formatInteger } = useFormatters();
  const isCompact = useIsCompactHeight();
  const stallCount = useRun((run) => run.summary.stallCount ?? 0);
  const streamStatus = useRun((run) => run.streamStatus ?? 'loading');
  const { label, color } = STREAM_PRESENTATIONS[streamStatus];

  return (
    <>
      <LargeMetric
        label="Stalls"
        value={formatInteger(stallCount)}
        color={streamStatus === 'stalled' ? 'poor' : 'primary'}
      />
      <View style={styles.column}>
        <Text variant={isCompact ? 'body' : 'bodyLarge'} color={color}>
          {label}
        </Text>
        <VideoView style={[styles.video, { height: isCompact ? 46 : 62 }]} />
      </View>
    </>
  );
}

const METRICS_BY_MODE = { quality: QualityMetrics, speed30: SpeedMetrics, stream: StreamMetrics };

/** Shows only what is being measured now: nothing in a pause, and quality at the data limit. */
export function DriveMetrics({ driveMode }: { driveMode: DriveMode }): ReactElement | null {
  const isPaused = useRun((run) => run.status === 'paused');
  const isDataLimitReached = useRun((run) => run.isDataLimitReached);
  if (isPaused) return null;

  const Metrics = METRICS_BY_MODE[isDataLimitReached ? 'quality' : driveMode];
  return (
    <View style={styles.row}>
      <Metrics />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  column: { flex: 1, justifyContent: 'space-between' },
  video: { aspectRatio: 16 / 9, borderRadius: radii.tile, overflow: 'hidden' },
});
