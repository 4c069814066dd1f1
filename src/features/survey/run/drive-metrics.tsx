import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextColor } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { textVariants } from '@/components/ui/typography';
import { useFormatters, useNativeViews, useServices } from '@/hooks/app-context';
import type { StreamStatus } from '@/modules/measurement/survey/drive/drive-run';
import { SPEED_SLOT_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import type { DriveMode } from '@/modules/model/survey-summary';

import { useIsRunPaused, useRun, useRunOfType } from '../use-run';
import { useLiveLatency } from './live-reading';
import { useLargePrintVariant } from './use-large-print-variant';

/** By this age, the next speed sample has normally ended. */
const MAX_SPEED_AGE_MS = SPEED_SLOT_INTERVAL_MS + 15_000;

const STREAM_PRESENTATIONS: Record<StreamStatus, { label: string; color: TextColor }> = {
  loading: { label: 'Loading', color: 'secondary' },
  playing: { label: 'Playing', color: 'primary' },
  stalled: { label: 'Stalling', color: 'poor' },
  serviceError: { label: 'Stopped', color: 'secondary' },
};

type LargeMetricProps = { label: string; value: string; color?: TextColor };

function LargeMetric({ label, value, color = 'primary' }: LargeMetricProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.column}>
      <Text color="secondary">{label}</Text>
      <Text variant={useLargePrintVariant()} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}

function QualityMetrics(): ReactElement {
  const { formatInteger, formatLatency } = useFormatters();
  const latency = useLiveLatency();
  const latencyMs = useRun((run) => run.latencyMs);
  const segmentCount = useRun((run) => run.degradedSegmentCount);
  // "No reply" is too wide for large print, so it takes the label's place.
  const label = latency !== null && latencyMs === null ? latency.text : 'Latency, ms';
  return (
    <View style={styles.row}>
      <LargeMetric label={label} value={formatLatency(latencyMs).value} />
      <LargeMetric label="Weak spots" value={formatInteger(segmentCount)} />
    </View>
  );
}

/** Returns the age of the last measured speed once it is out of date, and null before that. */
function useStaleSpeedAgeS(): number | null {
  const { clock } = useServices();
  return useRunOfType('drive', ({ summary: { lastSpeedSample, lastMeasuredSpeedSample } }) => {
    if (lastMeasuredSpeedSample === null) return null;
    const ageMs = Math.max(0, clock.getWallTimeMs() - lastMeasuredSpeedSample.timestamp);
    const isStale = lastSpeedSample !== lastMeasuredSpeedSample || ageMs > MAX_SPEED_AGE_MS;
    return isStale ? Math.round(ageMs / 1000) : null;
  });
}

function SpeedMetrics(): ReactElement {
  const { formatSpeed, formatDuration } = useFormatters();
  const sample = useRunOfType('drive', (run) => run.summary.lastMeasuredSpeedSample);
  const staleAgeS = useStaleSpeedAgeS();
  const { unit } = formatSpeed(0);
  const color = staleAgeS === null ? 'primary' : 'secondary';

  return (
    <View>
      <View style={styles.row}>
        <LargeMetric
          label={`Download, ${unit}`}
          value={formatSpeed(sample?.speedDownMbps ?? null, sample?.isDownLowerBound).value}
          color={color}
        />
        <LargeMetric
          label={`Upload, ${unit}`}
          value={formatSpeed(sample?.speedUpMbps ?? null, sample?.isUpLowerBound).value}
          color={color}
        />
      </View>
      {staleAgeS !== null && (
        <Text color="secondary">{`Measured ${formatDuration(staleAgeS * 1000)} ago`}</Text>
      )}
    </View>
  );
}

function StreamMetrics(): ReactElement {
  const { VideoView } = useNativeViews();
  const { formatInteger } = useFormatters();
  const { lineHeight } = textVariants[useLargePrintVariant()];
  const endedStallCount = useRunOfType('drive', (run) => run.summary.stallCount ?? 0);
  const streamStatus = useRunOfType('drive', (run) => run.streamStatus ?? 'loading');
  const stallCount = endedStallCount + (streamStatus === 'stalled' ? 1 : 0);
  const { label, color } = STREAM_PRESENTATIONS[streamStatus];

  return (
    <View style={styles.row}>
      <LargeMetric label="Stalls" value={formatInteger(stallCount)} />
      <View accessible aria-label={`Video: ${label}`} style={styles.column}>
        <View style={styles.videoLabel}>
          <Text color="secondary">Video</Text>
          <VideoView style={styles.video} />
        </View>
        <View style={[styles.videoStatus, { height: lineHeight }]}>
          <Text variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </View>
      </View>
    </View>
  );
}

const METRICS_BY_MODE = { quality: QualityMetrics, speed30: SpeedMetrics, stream: StreamMetrics };

/** Shows only what is being measured now: nothing in a pause, and quality at the data limit. */
export function DriveMetrics({ driveMode }: { driveMode: DriveMode }): ReactElement | null {
  const isPaused = useIsRunPaused();
  const isDataLimitReached = useRunOfType('drive', (run) => run.isDataLimitReached);
  if (isPaused) return null;

  const Metrics = METRICS_BY_MODE[isDataLimitReached ? 'quality' : driveMode];
  return <Metrics />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  column: { flex: 1, justifyContent: 'space-between' },
  videoLabel: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  video: { borderRadius: spacing.tiny, height: 18, overflow: 'hidden', width: 32 },
  videoStatus: { justifyContent: 'center' },
});
