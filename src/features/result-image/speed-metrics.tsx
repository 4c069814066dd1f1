import type { ReactElement } from 'react';

import { SpeedConclusionBanner } from '@/components/domain/analysis/speed-conclusion-banner';
import { LatencyCard } from '@/components/domain/speed-result/latency-card';
import { TransferCards } from '@/components/domain/speed-result/transfer-cards';
import { UdpCard } from '@/components/domain/speed-result/transfer-details-cards';
import type { LoadedTest } from '@/components/domain/test-loader';
import { assessSpeedResult } from '@/modules/analysis/assessment/speed-assessment';
import { filterEvents } from '@/modules/model/test-event';
import type { SpeedTest } from '@/modules/model/test-record';

import { VerdictList } from './verdict-list';

export function SpeedMetrics({ test, events }: LoadedTest<SpeedTest>): ReactElement {
  const result = test.speedResult;
  const { serverScope, verdicts } = assessSpeedResult(result);
  return (
    <>
      <SpeedConclusionBanner test={test} hasButton={false} />
      <TransferCards result={result} series={filterEvents(events, 'throughput')} />
      <LatencyCard test={test} />
      {result.mode === 'udp' && <UdpCard result={result} />}
      {test.status === 'completed' && (
        <VerdictList verdicts={verdicts} isLocalServer={serverScope === 'local'} />
      )}
    </>
  );
}
