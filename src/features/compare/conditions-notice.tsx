import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { describeOptions } from '@/components/domain/speed-result/options-presentation';
import { DRIVE_MODE_LABELS } from '@/components/domain/test-presentation';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/app-context';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import {
  listDifferingConditions,
  type TestCondition,
} from '@/modules/analysis/comparison/test-conditions';
import type { Formatters } from '@/modules/format/formatters';
import { getProbeRegionName } from '@/modules/format/probe-region-name';
import type { Test } from '@/modules/model/test-record';

type ConditionPresentation = {
  /** A sentence without its full stop, to which the values can be added. */
  clause: string;
  describeValue: (test: Test, formatters: Formatters) => string | null;
};

function describeSettings(test: Test, { formatNominalSpeed }: Formatters): string | null {
  if (test.type === 'drive') return DRIVE_MODE_LABELS[test.driveMode];
  if (test.type !== 'speed') return null;
  const { speedResult } = test;
  const { mode, udpTargetMbps } = speedResult;
  if (mode === 'tcp' || udpTargetMbps === null) return describeOptions(speedResult);
  return `${describeOptions(speedResult)} · ${formatNominalSpeed(udpTargetMbps).text}`;
}

const CONDITION_PRESENTATIONS: Record<TestCondition, ConditionPresentation> = {
  server: {
    clause: 'The server changed',
    describeValue: (test) =>
      (test.type === 'speed' ? test.speedResult : test.surveySummary).serverName,
  },
  probeRegion: {
    clause: 'The latency server changed',
    describeValue: (test) =>
      test.type !== 'speed' && test.surveySummary.probeRegion
        ? getProbeRegionName(test.surveySummary.probeRegion)
        : null,
  },
  networkType: {
    clause: 'The network changed',
    describeValue: (test) => NETWORK_PRESENTATIONS[test.networkType].label,
  },
  networkName: { clause: 'The network changed', describeValue: (test) => test.carrierOrSsid },
  settings: { clause: 'The settings changed', describeValue: describeSettings },
};

type ConditionsNoticeProps = {
  comparison: Comparison;
  /** The values include network and server names, which a shared image must not hold. */
  shouldShowValues?: boolean;
};

export function ConditionsNotice({
  comparison,
  shouldShowValues = false,
}: ConditionsNoticeProps): ReactElement | null {
  const formatters = useFormatters();
  const { before, after } = comparison;
  const differingConditions = listDifferingConditions(before, after);
  if (differingConditions.length === 0) return null;

  const sentences = differingConditions.map((condition) => {
    const { clause, describeValue } = CONDITION_PRESENTATIONS[condition];
    return shouldShowValues
      ? `${clause} from ${describeValue(before, formatters)} to ${describeValue(after, formatters)}.`
      : `${clause}.`;
  });

  return (
    <Notice
      icon={TriangleAlert}
      tone="fair"
      title="Conditions can affect the result"
      message={sentences.join('\n')}
    />
  );
}
