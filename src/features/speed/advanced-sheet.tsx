import type { ReactElement } from 'react';

import {
  DIRECTION_OPTION_LABELS,
  MODE_LABELS,
} from '@/components/domain/speed-result/options-presentation';
import { Divider } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';
import type { Server } from '@/modules/model/server';
import {
  DURATION_RANGE_S,
  type SpeedTestOptions,
  STREAM_COUNT_RANGE,
} from '@/modules/model/speed-result';

import { OptionRow } from './option-row';
import { Stepper } from './stepper';
import { UdpUnavailableNotice } from './udp-unavailable-notice';

function listSteps({ min, max }: { min: number; max: number }, step: number): number[] {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

/** A pasted iperf3 command can set a value between two steps. */
function includeStep(steps: readonly number[], value: number | null): readonly number[] {
  if (value === null || steps.includes(value)) return steps;
  return [...steps, value].sort((first, second) => first - second);
}

const MODE_OPTIONS = (['tcp', 'udp'] as const).map((value) => ({
  value,
  label: MODE_LABELS[value],
}));
const DIRECTION_OPTIONS = (['both', 'download', 'upload'] as const).map((value) => ({
  value,
  label: DIRECTION_OPTION_LABELS[value],
}));
const MODE_HINTS = {
  tcp: 'How web pages and downloads travel.',
  udp: 'How calls and games travel. Also shows loss.',
};
const STREAM_COUNTS = listSteps(STREAM_COUNT_RANGE, 1);
const DURATIONS_S = listSteps(DURATION_RANGE_S, 5);
const UDP_TARGETS_MBPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

type AdvancedSheetProps = { server: Server; onClose: () => void };

/** Each change is saved at once. */
export function AdvancedSheet({ server, onClose }: AdvancedSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatNominalSpeed } = useFormatters();
  const [options, setOptions] = useSetting('speedTestOptions');

  function updateOptions(changes: Partial<SpeedTestOptions>): void {
    setOptions({ ...options, ...changes });
  }

  function openServerPicker(): void {
    onClose();
    navigation.navigate('ServerPicker');
  }

  return (
    <Sheet title="Advanced" onClose={onClose}>
      <OptionRow title="Mode" hint={MODE_HINTS[options.mode]}>
        <SegmentedControl
          label="Mode"
          fitsContent
          options={MODE_OPTIONS}
          selectedValue={options.mode}
          onChange={(mode) => updateOptions({ mode })}
        />
      </OptionRow>
      <UdpUnavailableNotice
        server={server}
        action={{ label: 'Change server', onPress: openServerPicker }}
      />
      {options.mode === 'udp' && server.supportsUdp && (
        <Stepper
          title="UDP target"
          hint="The rate to send at. Auto finds what the link carries."
          values={[null, ...includeStep(UDP_TARGETS_MBPS, options.udpTargetMbps)]}
          selectedValue={options.udpTargetMbps}
          formatValue={(mbps) => (mbps === null ? 'Auto' : formatNominalSpeed(mbps).text)}
          onChange={(udpTargetMbps) => updateOptions({ udpTargetMbps })}
        />
      )}
      <Divider />
      <Text variant="bodyStrong">Direction</Text>
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        selectedValue={options.direction}
        onChange={(direction) => updateOptions({ direction })}
      />
      <Divider />
      <Stepper
        title="Streams"
        hint="Parallel connections. Fast links need several."
        values={STREAM_COUNTS}
        selectedValue={options.streamCount}
        formatValue={String}
        onChange={(streamCount) => updateOptions({ streamCount })}
      />
      <Divider />
      <Stepper
        title="Duration"
        hint="In total. Longer is steadier, and uses more data."
        values={includeStep(DURATIONS_S, options.durationS)}
        selectedValue={options.durationS}
        formatValue={(durationS) => `${durationS} s`}
        onChange={(durationS) => updateOptions({ durationS })}
      />
    </Sheet>
  );
}
