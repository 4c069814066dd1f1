import type { ReactElement } from 'react';

import { LocalNetworkNote } from '@/components/analysis/local-network-note';
import { VerdictRow } from '@/components/analysis/verdict-row';
import { Card } from '@/components/card';
import { LatencyCard } from '@/components/speed-result/latency-card';
import { TransferCards } from '@/components/speed-result/transfer-cards';
import { assessSpeedResult } from '@/modules/analysis/speed-assessment';
import type { NetworkType } from '@/modules/model/network';
import type { SpeedResult } from '@/modules/model/speed-result';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';

type SpeedFiguresProps = {
  result: SpeedResult;
  networkType: NetworkType;
  events: readonly TestEvent[];
};

export function SpeedFigures({ result, networkType, events }: SpeedFiguresProps): ReactElement {
  const assessment = assessSpeedResult(result);
  const verdicts = assessment.verdicts.filter(({ grade }) => grade !== null);
  return (
    <>
      <TransferCards result={result} series={filterEvents(events, 'throughput')} />
      <LatencyCard result={result} networkType={networkType} />
      {verdicts.length > 0 && (
        <Card>
          {assessment.serverScope === 'local' && <LocalNetworkNote />}
          {verdicts.map((verdict) => (
            <VerdictRow key={verdict.activity} verdict={verdict} />
          ))}
        </Card>
      )}
    </>
  );
}
