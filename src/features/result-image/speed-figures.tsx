import type { ReactElement } from 'react';

import { LocalNetworkNote } from '@/components/domain/analysis/local-network-note';
import { VerdictRow } from '@/components/domain/analysis/verdict-row';
import { LatencyCard } from '@/components/domain/speed-result/latency-card';
import { TransferCards } from '@/components/domain/speed-result/transfer-cards';
import { Card } from '@/components/ui/card';
import { assessSpeedResult } from '@/modules/analysis/assessment/speed-assessment';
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
