import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/app-context';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import {
  estimateSpeedTestBytes,
  getFixedRateMbps,
} from '@/modules/measurement/speed-test/speed-test-estimate';
import {
  ASSUMED_SPEEDS,
  findLastCellularSpeeds,
} from '@/modules/measurement/survey/drive/data-estimate';
import type { SpeedTestOptions } from '@/modules/model/speed-result';

/** The cellular data that a test with `options` is expected to use. */
export function DataEstimateNotice({ options }: { options: SpeedTestOptions }): ReactElement {
  const { formatBytes, formatNominalSpeed } = useFormatters();
  const measuredSpeeds = findLastCellularSpeeds(useFinishedTests());
  const byteCount = estimateSpeedTestBytes(options, measuredSpeeds ?? ASSUMED_SPEEDS);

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
      message={describeBasis()}
    />
  );
}
