import type { ReactElement } from 'react';

import { SpeedAssessmentCard } from '@/components/domain/analysis/speed-assessment-card';
import { MeasurementNote } from '@/components/domain/measurement-note';
import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import {
  describeSpeed,
  DIRECTION_PRESENTATIONS,
} from '@/components/domain/speed-result/direction-presentation';
import { FAILURE_PRESENTATIONS } from '@/components/domain/speed-result/failure-presentation';
import { describeResultOptions } from '@/components/domain/speed-result/options-presentation';
import { SpeedResultCards } from '@/components/domain/speed-result/speed-result-cards';
import { Notice } from '@/components/ui/notice';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormatters } from '@/hooks/app-context';
import { getFailureCause } from '@/modules/analysis/assessment/failure-cause';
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
  const network = NETWORK_PRESENTATIONS[test.networkType].label;
  return (
    <Text variant="caption" color="secondary" isCentered>
      {`${test.speedResult.serverName} · ${network}\n`}
      {`${describeResultOptions(test.speedResult)} · ${formatBytes(test.bytesUsed).text} used`}
    </Text>
  );
}

/** The measured metrics, preceded by the failure cause when the test did not complete. */
export function OutcomeContent({
  outcome: { test, series },
}: {
  outcome: SpeedTestOutcome;
}): ReactElement {
  const formatters = useFormatters();
  const result = test.speedResult;
  const failureCause = getFailureCause(test);
  const failure = failureCause && FAILURE_PRESENTATIONS[failureCause];
  useAnnouncement(failure?.title ?? describeResult(result, formatters));

  if (failure !== null && result.downMbps === null && result.upMbps === null) {
    return (
      <>
        <StateView {...failure} />
        <TestConditions test={test} />
      </>
    );
  }
  return (
    <>
      {failure !== null && <Notice {...failure} />}
      <SpeedResultCards test={test} series={series} />
      {failure === null && <SpeedAssessmentCard result={result} />}
      <MeasurementNote />
      <TestConditions test={test} />
    </>
  );
}
