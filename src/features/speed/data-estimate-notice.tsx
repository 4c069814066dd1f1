import { useIsFocused } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/app-context';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { useSelectedServer } from '@/hooks/use-selected-server';
import { useServerProbes } from '@/hooks/use-server-probes';
import {
  estimateSpeedTestBytes,
  estimateTransferMs,
  getFixedRateMbps,
} from '@/modules/measurement/speed-test/speed-test-estimate';
import { ASSUMED_SPEEDS, findLastSpeeds } from '@/modules/measurement/survey/drive/data-estimate';
import type { SpeedTestOptions } from '@/modules/model/speed-result';

/** The cellular data that a test with `options` is expected to use. */
export function DataEstimateNotice({ options }: { options: SpeedTestOptions }): ReactElement {
  const { formatBytes, formatDuration, formatNominalSpeed } = useFormatters();
  const measuredSpeeds = findLastSpeeds(useFinishedTests(), 'cellular');
  const { server } = useSelectedServer();
  const [probedServer] = useServerProbes(useIsFocused() ? [server] : []);
  const rttMs = probedServer?.probe?.latencyMs ?? 0;
  const byteCount = estimateSpeedTestBytes(options, measuredSpeeds ?? ASSUMED_SPEEDS, rttMs);
  const transferMs = estimateTransferMs(options, rttMs);
  const extensionText =
    transferMs > options.durationS * 1000
      ? ` This server is far away, so the test runs for ${formatDuration(transferMs)}.`
      : '';

  function describeBasis(): string {
    if (getFixedRateMbps(options) !== null) return 'At your UDP target.';
    if (measuredSpeeds !== null) return 'At your last cellular speed.';
    return `At ${formatNominalSpeed(ASSUMED_SPEEDS.downMbps).text}. A faster connection uses more.`;
  }

  return (
    <Notice
      icon={Database}
      tone="fair"
      title={`A test uses about ${formatBytes(byteCount).text}`}
      message={describeBasis() + extensionText}
    />
  );
}
