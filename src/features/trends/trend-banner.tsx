import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useMemo } from 'react';

import { GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import {
  describeMissingTests,
  describePattern,
  describeTrendConclusion,
  describeWifiCaveat,
} from '@/components/domain/trends/trend-presentation';
import { Button } from '@/components/ui/button';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import { useOpenStartScreen } from '@/hooks/use-open-start-screen';
import { concludeTrends } from '@/modules/analysis/trends/trend-conclusion';
import type { Trends } from '@/modules/analysis/trends/trends';

type TrendBannerProps = { trends: Trends; onStartMonitor: () => void };

/** The conclusion, followed by the pattern or the missing tests unless the conclusion names them. */
export function TrendBanner({ trends, onStartMonitor }: TrendBannerProps): ReactElement {
  const formatters = useFormatters();
  const openStartScreen = useOpenStartScreen();
  const conclusion = useMemo(() => concludeTrends(trends), [trends]);
  const { code, grade } = conclusion;
  const { pattern, missingTestCounts, contractedSpeeds } = trends;
  const wifiCaveat = describeWifiCaveat(trends, conclusion);
  const patternText = pattern && describePattern(formatters, pattern, contractedSpeeds.download);

  return (
    <>
      <ConclusionBanner
        icon={grade === null ? ChartScatter : GRADE_PRESENTATIONS[grade].icon}
        tone={grade ?? 'accent'}
        {...describeTrendConclusion(formatters, trends, conclusion)}
      >
        {wifiCaveat !== null && <Text variant="caption">{wifiCaveat}</Text>}
        {code === 'tooFewTests' && (
          <Button variant="surface" label="Run a speed test" onPress={openStartScreen} />
        )}
        {code === 'failures' && (
          <Button variant="surface" label="Start a monitor" onPress={onStartMonitor} />
        )}
      </ConclusionBanner>
      {patternText !== null && code !== 'slowDayPart' && (
        <Notice icon={Clock} tone="fair" title={patternText.title} message={patternText.evidence} />
      )}
      {missingTestCounts !== null && code !== 'tooFewTests' && (
        <Notice
          icon={Clock}
          tone="accent"
          title="Too few tests for a pattern"
          message={describeMissingTests(formatters, missingTestCounts)}
        />
      )}
    </>
  );
}
