import Gauge from 'lucide-react-native/icons/gauge';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { SpeedResult, TransferDirection } from '@/modules/model/speed-result';

import { useFormatters } from '../formatters-context';
import { DIRECTION_PRESENTATIONS } from './direction-presentation';

type EarlyEndNoticeProps = { result: SpeedResult; direction: TransferDirection };

export function EarlyEndNotice({ result, direction }: EarlyEndNoticeProps): ReactElement | null {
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

export function LoweredTargetNotice({ result }: { result: SpeedResult }): ReactElement | null {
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
