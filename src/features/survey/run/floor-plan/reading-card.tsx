import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  describePointReading,
  formatAccessPoint,
  formatPointMetric,
  getPointTitle,
} from '@/components/domain/floor-plan/point-presentation';
import { FAILURE_PRESENTATIONS } from '@/components/domain/speed-result/failure-presentation';
import { Card } from '@/components/ui/card';
import { Metric, MetricRow, MetricValue } from '@/components/ui/metric';
import { Notice } from '@/components/ui/notice';
import { LabelledProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing, type Tone, useTheme } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormatters } from '@/hooks/app-context';
import type {
  ActiveMeasurement,
  FloorPlanRun,
} from '@/modules/measurement/survey/floor-plan/floor-plan-run';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { FailureReason } from '@/modules/model/speed-result';

import { useIsRunPaused, useRunOfType } from '../../use-run';

type HeadingProps = { icon: LucideIcon; tone: Tone; text: string };

const PHASE_PRESENTATIONS: Record<ActiveMeasurement['phase'], Omit<HeadingProps, 'text'>> = {
  latency: { icon: Radar, tone: 'accent' },
  download: { icon: ArrowDown, tone: 'accent' },
  upload: { icon: ArrowUp, tone: 'upload' },
};

/** Where a speed test's message does not fit a point. */
const FAILURE_MESSAGES: Partial<Record<FailureReason, string>> = {
  noConnection:
    'Wi-Fi didn’t hold here, and mobile data is never used. If this Wi-Fi has no internet, turn mobile data off.',
  networkChanged: 'A point needs one Wi-Fi network from start to end. Turn off any VPN.',
};

function findLastMeasuredPoint({ summary }: FloorPlanRun): MeasurementPoint | undefined {
  const lastTimestamp = Math.max(...summary.points.map(({ timestamp }) => timestamp));
  return summary.points.findLast(({ timestamp }) => timestamp === lastTimestamp);
}

function CardHeading({ icon: Icon, tone, text }: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Icon size={18} color={useTheme().tones[tone].text} />
      <Text variant="bodyStrong" color={tone} style={styles.headingText}>
        {text}
      </Text>
    </View>
  );
}

function DataUsedMetric(): ReactElement {
  const bytesUsed = useRunOfType('floorPlan', (run) => run.bytesUsed);
  return <Metric label="Data used" quantity={useFormatters().formatBytes(bytesUsed)} />;
}

function MeasuringCard({ measurement }: { measurement: ActiveMeasurement }): ReactElement {
  const { formatSpeed, formatLatency } = useFormatters();
  const { icon, tone } = PHASE_PRESENTATIONS[measurement.phase];
  const status = measurement.isServerBusy ? 'Server busy, retrying' : 'Stand still';
  const heading = `${getPointTitle(measurement)} · ${status}`;
  useAnnouncement(heading);

  return (
    <Card style={styles.card}>
      <CardHeading icon={icon} tone={tone} text={heading} />
      <MetricValue variant="metricLarge" quantity={formatSpeed(measurement.liveMbps)} />
      <LabelledProgressBar label="Measuring" ratio={measurement.completedRatio} tone={tone} />
      <MetricRow>
        <Metric label="Latency" quantity={formatLatency(measurement.latencyMs)} />
        <DataUsedMetric />
      </MetricRow>
    </Card>
  );
}

function MeasuredCard({ point }: { point: MeasurementPoint }): ReactElement {
  const formatters = useFormatters();
  const points = useRunOfType('floorPlan', (run) => run.summary.points);
  const isPaused = useIsRunPaused();
  const previousPoint = useRunOfType('floorPlan', ({ request }) =>
    request.previousPoints.find(({ pointNumber }) => pointNumber === point.previousPointNumber),
  );
  const accessPoint = formatAccessPoint(point, points);
  const status = isPaused || point.previousPointNumber !== null ? 'Done' : 'Move on and tap';

  return (
    <Card style={styles.card}>
      <CardHeading icon={Check} tone="accent" text={`${getPointTitle(point)} · ${status}`} />
      <View style={styles.result}>
        <MetricValue
          variant="metricLarge"
          quantity={formatPointMetric(formatters, point, 'download')}
        />
        {previousPoint && previousPoint.downMbps !== null && (
          <Text color="secondary">
            {previousPoint.downMbps === 0
              ? 'Had no connection'
              : `Was ${formatters.formatSpeed(previousPoint.downMbps, previousPoint.isDownLowerBound).text}`}
          </Text>
        )}
      </View>
      <MetricRow>
        <Metric label="Latency" quantity={formatPointMetric(formatters, point, 'latency')} />
        {accessPoint && <Metric label="Access point" quantity={accessPoint} />}
        <DataUsedMetric />
      </MetricRow>
    </Card>
  );
}

/** The point being measured, or else the result of the last one. */
export function ReadingCard(): ReactElement | null {
  const formatters = useFormatters();
  const measurement = useRunOfType(
    'floorPlan',
    useShallow((run) => run.activeMeasurement),
  );
  const point = useRunOfType('floorPlan', findLastMeasuredPoint);
  const controls = useRunOfType('floorPlan', (run) => run.controls);
  const repeatFailureReason = useRunOfType('floorPlan', (run) => run.repeatFailureReason);
  useAnnouncement(
    point ? `${getPointTitle(point)}: ${describePointReading(formatters, point)}` : null,
  );

  if (measurement !== null) return <MeasuringCard measurement={measurement} />;
  if (repeatFailureReason !== null) {
    return (
      <Notice
        {...FAILURE_PRESENTATIONS[repeatFailureReason]}
        message="The point keeps its earlier result."
      />
    );
  }
  if (point === undefined) return null;
  if (point.failureReason === null) return <MeasuredCard point={point} />;

  const failure = FAILURE_PRESENTATIONS[point.failureReason];
  return (
    <Notice
      {...failure}
      title={`${getPointTitle(point)} · ${failure.title}`}
      message={FAILURE_MESSAGES[point.failureReason] ?? failure.message}
      action={
        controls
          ? { label: 'Measure again', onPress: () => controls.repeatPoint(point.pointNumber) }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.tiny },
  headingText: { flex: 1 },
  result: {
    alignItems: 'baseline',
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
