import Gauge from 'lucide-react-native/icons/gauge';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { NetworkType } from '@/modules/model/network';
import type { SpeedResult, ThroughputSeries } from '@/modules/model/speed-result';

import { LatencyCard } from './latency-card';
import { TransferCards } from './transfer-cards';
import { UdpCard } from './transfer-details-cards';
import { EarlyEndNotice, LoweredTargetNotice } from './udp-notices';

type SpeedResultCardsProps = {
  result: SpeedResult;
  networkType: NetworkType;
  /** Draws a sparkline under each speed. */
  series?: readonly ThroughputSeries[];
};

/** Every figure of a speed result, as sibling cards that the parent spaces. */
export function SpeedResultCards({
  result,
  networkType,
  series,
}: SpeedResultCardsProps): ReactElement {
  const limits = [result.download?.limitedBy, result.upload?.limitedBy];
  return (
    <>
      <TransferCards result={result} series={series} />
      <LatencyCard result={result} networkType={networkType} />
      <EarlyEndNotice result={result} direction="download" />
      <EarlyEndNotice result={result} direction="upload" />
      <LoweredTargetNotice result={result} />
      {limits.includes('device') && (
        <Notice
          icon={Smartphone}
          tone="accent"
          title="This phone was the limit"
          message="It couldn’t move data any faster, so the connection may be faster than shown."
        />
      )}
      {limits.includes('udpTarget') && (
        <Notice
          icon={Gauge}
          tone="accent"
          title="The UDP target was the limit"
          message="The connection carried all that was sent, so it may be faster than shown."
        />
      )}
      {limits.includes('rampUp') && (
        <Notice
          icon={TrendingUp}
          tone="accent"
          title="The speed was still rising"
          message="The connection may be faster than shown. Try a longer test or a closer server."
        />
      )}
      {result.mode === 'udp' && <UdpCard result={result} />}
    </>
  );
}
