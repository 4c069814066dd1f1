import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';

import { describeIncompleteSpeedSamples } from '@/components/domain/analysis/speed-sample-presentation';
import { METRIC_EXPLANATIONS } from '@/components/domain/metric-explanations';
import { FAILURE_PRESENTATIONS } from '@/components/domain/speed-result/failure-presentation';
import { getStallCountLabel } from '@/components/domain/stall-count-label';
import type { LoadedTest } from '@/components/domain/test-loader';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Notice } from '@/components/ui/notice';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { hasCoordinates, type Position } from '@/modules/model/position';
import type { SpeedSample } from '@/modules/model/survey-events';
import { filterEvents } from '@/modules/model/test-event';
import type { SurveyTest } from '@/modules/model/test-record';

import type { RouteSectionProps } from './route-detail';

/** Returns undefined for an event without a position, which leaves its row inert. */
function createPressHandler(
  position: Position,
  onShowOnMap: RouteSectionProps['onShowOnMap'],
): (() => void) | undefined {
  if (!hasCoordinates(position)) return undefined;
  return () => onShowOnMap([{ lat: position.lat, lon: position.lon }]);
}

function getFailurePresentation({
  networkType,
  failureReason,
}: SpeedSample): { title: string; icon: LucideIcon; tone: Tone } | null {
  if (networkType === 'none') return FAILURE_PRESENTATIONS.noConnection;
  return failureReason && FAILURE_PRESENTATIONS[failureReason];
}

function SpeedSampleRow({
  sample,
  onPress,
}: {
  sample: SpeedSample;
  onPress?: () => void;
}): ReactElement {
  const { formatSpeed, formatTime } = useFormatters();
  const failure = getFailurePresentation(sample);

  function describeSpeed(
    mbps: number | null,
    isLowerBound: boolean,
    suffix: string,
  ): string | null {
    const { value, unit } = formatSpeed(mbps, isLowerBound);
    return mbps === null ? null : `${value} ${unit} ${suffix}`;
  }

  const [title = 'Not measured', ...details] = [
    describeSpeed(sample.speedDownMbps, sample.isDownLowerBound, 'down'),
    describeSpeed(sample.speedUpMbps, sample.isUpLowerBound, 'up'),
    failure && failure.title,
  ].filter((text) => text !== null);

  return (
    <ListRow
      leading={<IconTile icon={failure?.icon ?? Gauge} tone={failure?.tone} />}
      title={title}
      subtitle={[formatTime(sample.timestamp), ...details].join(' · ')}
      onPress={onPress}
    />
  );
}

type SpeedSampleSectionProps = LoadedTest<SurveyTest> &
  Partial<Pick<RouteSectionProps, 'onShowOnMap'>>;

export function SpeedSampleSection({
  test,
  events,
  onShowOnMap,
}: SpeedSampleSectionProps): ReactElement {
  const formatters = useFormatters();
  const { formatSpeed, formatCount } = formatters;
  const { medianDownMbps, medianUpMbps, isDownLowerBound, isUpLowerBound } = test.surveySummary;
  const samples = filterEvents(events, 'speedSample');
  const sampleNote = describeIncompleteSpeedSamples(formatters, test.surveySummary);
  return (
    <Section title={formatCount(samples.length, 'speed sample')}>
      <Card>
        <MetricRow>
          <Metric
            label="Typical download"
            explanation={METRIC_EXPLANATIONS.medianDownload}
            quantity={formatSpeed(medianDownMbps, isDownLowerBound)}
          />
          <Metric
            label="Typical upload"
            explanation={METRIC_EXPLANATIONS.medianUpload}
            quantity={formatSpeed(medianUpMbps, isUpLowerBound)}
          />
        </MetricRow>
        {sampleNote !== null && (
          <Text variant="caption" color="secondary">
            {sampleNote}
          </Text>
        )}
      </Card>
      {samples.length > 0 && (
        <PagedListCard
          items={samples}
          renderRow={(sample) => (
            <SpeedSampleRow
              key={sample.elapsedMs}
              sample={sample}
              onPress={onShowOnMap && createPressHandler(sample, onShowOnMap)}
            />
          )}
        />
      )}
    </Section>
  );
}

export function StallSection({ test, events, onShowOnMap }: RouteSectionProps): ReactElement {
  const { formatDuration, formatInteger, formatTime } = useFormatters();
  const stalls = filterEvents(events, 'stall');
  const totalDurationMs =
    test.surveySummary.stallDurationMs ??
    stalls.reduce((total, stall) => total + stall.durationMs, 0);

  if (test.surveySummary.stallCount === null) {
    return (
      <Notice
        icon={VideoOff}
        tone="fair"
        title="The video never started"
        message="Stalls couldn’t be counted. Connection quality was still recorded."
      />
    );
  }
  return (
    <Section title="Streaming">
      <Card>
        <MetricRow>
          <Metric
            label={getStallCountLabel(test.surveySummary)}
            explanation={METRIC_EXPLANATIONS.stallCount}
            quantity={{ value: formatInteger(test.surveySummary.stallCount) }}
          />
          <Metric
            label="Time stalled"
            explanation={METRIC_EXPLANATIONS.stallDuration}
            quantity={{ value: formatDuration(totalDurationMs) }}
          />
        </MetricRow>
      </Card>
      {stalls.length > 0 && (
        <PagedListCard
          items={stalls}
          renderRow={(stall) => (
            <ListRow
              key={stall.elapsedMs}
              leading={<IconTile icon={VideoOff} tone="poor" />}
              title={`Stalled for ${formatDuration(stall.durationMs)}`}
              subtitle={formatTime(stall.timestamp)}
              onPress={createPressHandler(stall, onShowOnMap)}
            />
          )}
        />
      )}
    </Section>
  );
}
