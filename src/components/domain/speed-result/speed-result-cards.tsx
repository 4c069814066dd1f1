import Gauge from 'lucide-react-native/icons/gauge';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/app-context';
import { useSites } from '@/hooks/use-sites';
import { getApplicableContractedSpeeds } from '@/modules/analysis/trends/contracted-speeds';
import type {
  SpeedResult,
  ThroughputSeries,
  TransferDirection,
} from '@/modules/model/speed-result';
import type { SpeedTest } from '@/modules/model/test-record';
import { createSiteResolver } from '@/modules/sites/site-groups';

import { DIRECTION_PRESENTATIONS } from './direction-presentation';
import { LatencyCard } from './latency-card';
import { TransferCards } from './transfer-cards';
import { UdpCard } from './transfer-details-cards';

const LIMIT_NOTICES = [
  {
    limit: 'device',
    icon: Smartphone,
    title: 'This phone was the limit',
    message: 'It couldn’t move data any faster, so the connection may be faster than shown.',
  },
  {
    limit: 'udpTarget',
    icon: Gauge,
    title: 'The UDP target was the limit',
    message: 'The connection carried all that was sent, so it may be faster than shown.',
  },
  {
    limit: 'rampUp',
    icon: TrendingUp,
    title: 'The speed was still rising',
    message: 'The connection may be faster than shown. Try a longer test or a closer server.',
  },
] as const;

type EarlyEndNoticeProps = { result: SpeedResult; direction: TransferDirection };

function EarlyEndNotice({ result, direction }: EarlyEndNoticeProps): ReactElement | null {
  const { formatDuration } = useFormatters();
  const earlyEndMs = result[direction]?.udpEarlyEndMs ?? null;
  if (earlyEndMs === null) return null;
  return (
    <Notice
      icon={TimerOff}
      tone="accent"
      title={`${DIRECTION_PRESENTATIONS[direction].label} ended early`}
      message={`Its figures cover only the first ${formatDuration(earlyEndMs)}. For a full test, try TCP or a lower UDP target.`}
    />
  );
}

function LoweredTargetNotice({ result }: { result: SpeedResult }): ReactElement | null {
  const { formatSpeed } = useFormatters();
  const chosenMbps = result.udpTargetMbps;
  const usedMbps = result.upload?.udpTargetMbps ?? null;
  if (chosenMbps === null || usedMbps === null || usedMbps >= chosenMbps) return null;
  return (
    <Notice
      icon={Gauge}
      tone="accent"
      title="The upload target was lowered"
      message={`This connection couldn’t take ${formatSpeed(chosenMbps).text}, so upload was tested at ${formatSpeed(usedMbps).text}.`}
    />
  );
}

type SpeedResultCardsProps = {
  test: SpeedTest;
  /** Draws a sparkline under each speed. */
  series?: readonly ThroughputSeries[];
};

/** Every metric of a speed result, as sibling cards that the parent spaces. */
export function SpeedResultCards({ test, series }: SpeedResultCardsProps): ReactElement {
  const result = test.speedResult;
  const resolveSite = createSiteResolver(useSites());
  const contractedSpeeds = getApplicableContractedSpeeds(test, resolveSite(test));
  const limits = [result.download?.limitedBy, result.upload?.limitedBy];
  return (
    <>
      <TransferCards result={result} series={series} contractedSpeeds={contractedSpeeds} />
      <LatencyCard test={test} />
      <EarlyEndNotice result={result} direction="download" />
      <EarlyEndNotice result={result} direction="upload" />
      <LoweredTargetNotice result={result} />
      {LIMIT_NOTICES.map(
        ({ limit, ...notice }) =>
          limits.includes(limit) && <Notice key={limit} tone="accent" {...notice} />,
      )}
      {result.mode === 'udp' && <UdpCard result={result} />}
    </>
  );
}
