import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { describeOptions } from '@/components/domain/speed-result/options-presentation';
import { DRIVE_MODE_LABELS } from '@/components/domain/test-presentation';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/app-context';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { TestCondition } from '@/modules/analysis/comparison/test-conditions';
import type { Formatters } from '@/modules/format/formatters';
import { getProbeRegionName } from '@/modules/format/probe-region-name';
import type { Test } from '@/modules/model/test-record';

import { capitalizeText, joinPhrases } from './sentences';

type ConditionPresentation = {
  name: string;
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
    name: 'server',
    describeValue: (test) =>
      (test.type === 'speed' ? test.speedResult : test.surveySummary).serverName,
  },
  probeRegion: {
    name: 'latency server',
    describeValue: (test) =>
      test.type !== 'speed' && test.surveySummary.probeRegion
        ? getProbeRegionName(test.surveySummary.probeRegion)
        : null,
  },
  networkType: {
    name: 'network',
    describeValue: (test) => NETWORK_PRESENTATIONS[test.networkType].label,
  },
  networkName: { name: 'network', describeValue: (test) => test.carrierOrSsid },
  settings: { name: 'settings', describeValue: describeSettings },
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
  const { before, after, differingConditions } = comparison;
  if (differingConditions.length === 0) return null;

  const conditions = differingConditions.map((condition) => CONDITION_PRESENTATIONS[condition]);
  const warning = `The ${joinPhrases(conditions.map(({ name }) => name))} changed, which can affect the result.`;
  const valueLines = conditions.map(
    ({ name, describeValue }) =>
      `${capitalizeText(name)}: ${describeValue(before, formatters)} → ${describeValue(after, formatters)}`,
  );

  return (
    <Notice
      icon={TriangleAlert}
      tone="fair"
      title="Different conditions"
      message={shouldShowValues ? [warning, ...valueLines].join('\n') : warning}
    />
  );
}
