import type { ReactElement } from 'react';

import { SpeedAssessmentCard } from '@/components/domain/analysis/speed-assessment-card';
import { SpeedConclusionBanner } from '@/components/domain/analysis/speed-conclusion-banner';
import { MeasurementNote } from '@/components/domain/measurement-note';
import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import {
  describeSpeed,
  DIRECTION_PRESENTATIONS,
} from '@/components/domain/speed-result/direction-presentation';
import { FAILURE_PRESENTATIONS } from '@/components/domain/speed-result/failure-presentation';
import { describeResultOptions } from '@/components/domain/speed-result/options-presentation';
import { SpeedResultCards } from '@/components/domain/speed-result/speed-result-cards';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormatters } from '@/hooks/app-context';
import { type FailureCause, getFailureCause } from '@/modules/analysis/assessment/failure-cause';
import type { Formatters } from '@/modules/format/formatters';
import type { SpeedTestOutcome } from '@/modules/measurement/speed-test/speed-test-store';
import { getTransferSpeed, listDirections, type SpeedResult } from '@/modules/model/speed-result';
import type { SpeedTest } from '@/modules/model/test-record';

function describeResult(result: SpeedResult, formatters: Formatters): string {
  const speeds = listDirections(result).map(
    (direction) =>
      `${DIRECTION_PRESENTATIONS[direction].noun} ${describeSpeed(formatters, getTransferSpeed(result, direction))}`,
  );
  const latency = formatters.formatLatency(result.latencyMs).text;
  return `Test complete: ${speeds.join(', ')}, latency ${latency}`;
}

function TestConditions({ test }: { test: SpeedTest }): ReactElement {
  const { formatBytes } = useFormatters();
  const network = test.isReferenceMeasurement
    ? 'Wi-Fi, beside the router'
    : NETWORK_PRESENTATIONS[test.networkType].label;
  return (
    <Text variant="caption" color="secondary" isCentered>
      {`${test.speedResult.serverName} · ${network}\n`}
      {`${describeResultOptions(test.speedResult)} · ${formatBytes(test.bytesUsed).text} used`}
    </Text>
  );
}

function FailureView({ cause }: { cause: FailureCause }): ReactElement {
  useAnnouncement(FAILURE_PRESENTATIONS[cause].title);
  return <StateView {...FAILURE_PRESENTATIONS[cause]} />;
}

function CompletedVerdicts({ result }: { result: SpeedResult }): ReactElement {
  useAnnouncement(describeResult(result, useFormatters()));
  return <SpeedAssessmentCard result={result} />;
}

/** The conclusion, followed by whatever the test measured. */
export function OutcomeContent({
  outcome: { test, series },
}: {
  outcome: SpeedTestOutcome;
}): ReactElement {
  const result = test.speedResult;
  const failureCause = getFailureCause(test);
  const hasSpeed = result.downMbps !== null || result.upMbps !== null;
  // The footer's buttons repeat an ordinary test, but not a reference measurement.
  const isRetriedFromFooter = failureCause !== null && !test.isReferenceMeasurement;

  return (
    <>
      {isRetriedFromFooter && !hasSpeed ? (
        <FailureView cause={failureCause} />
      ) : (
        <SpeedConclusionBanner test={test} hasButton={!isRetriedFromFooter} />
      )}
      {hasSpeed && <SpeedResultCards test={test} series={series} />}
      {failureCause === null && <CompletedVerdicts result={result} />}
      {hasSpeed && <MeasurementNote />}
      <TestConditions test={test} />
    </>
  );
}
