import CircleCheck from 'lucide-react-native/icons/circle-check';
import Terminal from 'lucide-react-native/icons/terminal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { describeOptions } from '@/components/domain/speed-result/options-presentation';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/app-context';
import { useSetting } from '@/hooks/use-setting';
import {
  DURATION_RANGE_S,
  type SpeedTestOptions,
  STREAM_COUNT_RANGE,
} from '@/modules/model/speed-result';
import {
  type CommandOptions,
  UDP_TARGET_RANGE_MBPS,
  type UnappliedFlag,
} from '@/modules/servers/command-options';

const REASON_TEXTS: Record<UnappliedFlag['reason'], string> = {
  streamCountLimit: `a test has ${STREAM_COUNT_RANGE.min} to ${STREAM_COUNT_RANGE.max} streams.`,
  durationLimit: `a test lasts ${DURATION_RANGE_S.min} to ${DURATION_RANGE_S.max} s in total.`,
  udpTargetLimit: `all streams together send ${UDP_TARGET_RANGE_MBPS.min} to ${UDP_TARGET_RANGE_MBPS.max} Mbit/s.`,
  unlimitedUdp: 'Auto finds the link’s rate instead of flooding it.',
  differentBitrates: 'the directions can’t have different fixed rates.',
  tcpBitrate: 'TCP always runs at full speed.',
  invalidValue: 'Wayping can’t use that value.',
  unsupported: 'Wayping has no such option.',
};

/** One line for each reason, after the flags that it concerns. */
function describeUnappliedFlags(unappliedFlags: readonly UnappliedFlag[]): string {
  const reasons = [...new Set(unappliedFlags.map(({ reason }) => reason))];
  const lines = reasons.map((reason) => {
    const flags = unappliedFlags.filter((entry) => entry.reason === reason).map(({ flag }) => flag);
    return `${flags.join(', ')}: ${REASON_TEXTS[reason]}`;
  });
  return lines.join('\n');
}

function OptionsOffer({ options }: { options: SpeedTestOptions }): ReactElement {
  const { formatNominalSpeed } = useFormatters();
  const [currentOptions, setOptions] = useSetting('speedTestOptions');
  const newOptions = { ...currentOptions, ...options };
  const { mode, udpTargetMbps } = options;
  const rate =
    udpTargetMbps === null ? 'Auto rate' : `${formatNominalSpeed(udpTargetMbps).text} in total`;
  const message =
    mode === 'udp' ? `${describeOptions(options)} · ${rate}` : describeOptions(options);

  if (shallow(currentOptions, newOptions)) {
    return (
      <Notice
        icon={CircleCheck}
        tone="good"
        title="Speed tests use these options"
        message={message}
      />
    );
  }
  return (
    <Notice
      icon={Terminal}
      tone="accent"
      title="Use this command’s options?"
      message={message}
      action={{ label: 'Apply options', onPress: () => setOptions(newOptions) }}
    />
  );
}

/** Offers a pasted command's flags as the speed test's options, and names those that have none. */
export function CommandOffer({ options, unappliedFlags }: CommandOptions): ReactElement {
  return (
    <>
      {options !== null && <OptionsOffer options={options} />}
      {unappliedFlags.length > 0 && (
        <Notice
          icon={TriangleAlert}
          tone="fair"
          title={
            unappliedFlags.length === 1
              ? 'One flag can’t be applied'
              : 'Some flags can’t be applied'
          }
          message={describeUnappliedFlags(unappliedFlags)}
        />
      )}
    </>
  );
}
