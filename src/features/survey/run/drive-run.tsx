import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FAILURE_PRESENTATIONS } from '@/components/domain/speed-result/failure-presentation';
import { Pill } from '@/components/ui/pill';
import { radii, spacing } from '@/components/ui/theme';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';
import { useFormatters } from '@/hooks/app-context';
import { FOLLOW_ZOOMS } from '@/modules/map/map-camera';
import type { DriveMode } from '@/modules/model/survey-summary';

import { useIsRunPaused, useRun, useRunOfType } from '../use-run';
import { DriveMetrics } from './drive-metrics';
import { LiveReading, ReadingSurface } from './live-reading';
import { MapRunLayout } from './map-run-layout';
import { RunNotices } from './run-notices';
import { useLargePrintVariant } from './use-large-print-variant';

function TotalsPill(): ReactElement {
  const { formatElapsedTime, formatDistance, formatBytes } = useFormatters();
  const label = useRun(({ elapsedMs, summary, bytesUsed }) =>
    [
      formatElapsedTime(elapsedMs),
      formatDistance(summary.distanceM).text,
      formatBytes(bytesUsed).text,
    ].join(' · '),
  );
  return <Pill label={label} />;
}

/** Says that a speed sample is running, or why the last one failed. */
function SpeedSamplePill(): ReactElement | null {
  const isSampling = useRunOfType(
    'drive',
    (run) => run.status === 'recording' && !run.isDataLimitReached,
  );
  const isTransferActive = useRun((run) => run.isTransferActive);
  const failureReason = useRunOfType(
    'drive',
    (run) => run.summary.lastSpeedSample?.failureReason ?? null,
  );
  const hasProbeReply = useRun((run) => typeof run.windowLatenciesMs.at(-1) === 'number');
  if (!isSampling) return null;
  if (isTransferActive) return <Pill icon={Gauge} label="Testing speed" />;
  if (failureReason === null || (failureReason === 'noConnection' && hasProbeReply)) return null;

  const { icon, title } = FAILURE_PRESENTATIONS[failureReason];
  return <Pill icon={icon} label={title} />;
}

export function DriveRunView({ driveMode }: { driveMode: DriveMode }): ReactElement {
  const isCompact = useIsCompactHeight();
  const isPaused = useIsRunPaused();
  const variant = useLargePrintVariant();
  return (
    <MapRunLayout
      followZoom={FOLLOW_ZOOMS.drive}
      headerPill={<TotalsPill />}
      statusPill={<SpeedSamplePill />}
    >
      <ReadingSurface style={[styles.reading, !isCompact && styles.tallReading]}>
        <LiveReading variant={variant} />
      </ReadingSurface>
      <DriveMetrics driveMode={driveMode} />
      <RunNotices isCompact={isCompact && !isPaused} />
    </MapRunLayout>
  );
}

const styles = StyleSheet.create({
  reading: { borderRadius: radii.card, flexGrow: 1, padding: spacing.small },
  tallReading: { minHeight: 124 },
});
