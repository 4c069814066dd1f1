import type { ReactElement } from 'react';

import { SpeedAssessmentCard } from '@/components/analysis/speed-assessment-card';
import { useFormatters } from '@/components/formatters-context';
import { MeasurementNote } from '@/components/measurement-note';
import { NETWORK_PRESENTATIONS } from '@/components/network-pill';
import { Notice } from '@/components/notice';
import { listDirections } from '@/components/speed-result/direction-presentation';
import { FAILURE_PRESENTATIONS } from '@/components/speed-result/failure-presentation';
import { describeResultOptions } from '@/components/speed-result/options-presentation';
import { SpeedResultCards } from '@/components/speed-result/speed-result-cards';
import { describeSpeed, getTransferSpeed } from '@/components/speed-result/transfer-speed';
import { StateView } from '@/components/state-view';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/components/use-announcement';
import { getFailureCause } from '@/modules/analysis/failure-cause';
import { assessSpeedResult } from '@/modules/analysis/speed-assessment';
import type { Formatters } from '@/modules/format/formatters';
import type { SpeedResult } from '@/modules/model/speed-result';
import type { Test } from '@/modules/model/test-record';
import type { SpeedTestOutcome } from '@/modules/speed-test/speed-test-store';

function describeResult(result: SpeedResult, formatters: Formatters): string {
  const speeds = listDirections(result).map(
    (direction) => `${direction} ${describeSpeed(formatters, getTransferSpeed(result, direction))}`,
  );
  const latency = formatters.formatLatency(result.latencyMs).text;
  return `Test complete: ${speeds.join(', ')}, latency ${latency}`;
}

function TestConditions({ test, result }: { test: Test; result: SpeedResult }): ReactElement {
  const { formatBytes } = useFormatters();
  const network = NETWORK_PRESENTATIONS[test.networkType].label;
  return (
    <Text variant="caption" color="secondary" isCentered>
      {`${result.serverName} · ${network}\n`}
      {`${describeResultOptions(result)} · ${formatBytes(test.bytesUsed).text} used`}
    </Text>
  );
}

/** The figures that were measured, under the reason why the test ended early if it did. */
export function OutcomeContent({
  outcome: { test, series },
}: {
  outcome: SpeedTestOutcome;
}): ReactElement | null {
  const formatters = useFormatters();
  const result = test.speedResult;
  const failureCause = getFailureCause(test);
  const failure = failureCause && FAILURE_PRESENTATIONS[failureCause];
  useAnnouncement(failure?.title ?? (result && describeResult(result, formatters)));
  if (result === null) return null;

  if (failure !== null && result.downMbps === null && result.upMbps === null) {
    return (
      <>
        <StateView {...failure} />
        <TestConditions test={test} result={result} />
      </>
    );
  }
  return (
    <>
      {failure !== null && <Notice {...failure} />}
      <SpeedResultCards result={result} networkType={test.networkType} series={series} />
      {failure === null && <SpeedAssessmentCard assessment={assessSpeedResult(result)} />}
      <MeasurementNote />
      <TestConditions test={test} result={result} />
    </>
  );
}
