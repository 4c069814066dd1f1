import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { getSideNames } from '@/components/domain/analysis/comparison-presentation';
import { ChangePlan, PointChangeList } from '@/components/domain/floor-plan/change-plan';
import { MeasurementNote } from '@/components/domain/measurement-note';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { ChangeLegend, ChangeMap } from './change-map';
import { ComparisonConclusion } from './comparison-conclusion';
import { ComparisonFigures } from './comparison-figures';
import { ComparisonLoader } from './comparison-loader';
import { ConditionsNotice } from './conditions-notice';
import { getMonitoredTimeSpan } from './monitored-time-span';
import { NextStepButton } from './next-step-button';
import { useDayTimeFormatter } from './use-day-time-formatter';

/** Explains why a survey's own result, which uses only the replies, can show a lower latency. */
function LostProbeNote({ metrics }: Pick<Comparison, 'metrics'>): ReactElement | null {
  const hasLatency = metrics.some(({ metric }) => metric === 'typicalLatency');
  const hasLoss = metrics.some(
    ({ metric, before, after }) => metric === 'lossRatio' && (before?.value || after?.value),
  );
  if (!hasLatency || !hasLoss) return null;
  return (
    <Text variant="caption" color="secondary">
      Typical latency here counts a check without a reply as the slowest, so it can be higher than
      in the survey’s own result.
    </Text>
  );
}

export function ComparisonScreen({ route, navigation }: ScreenProps<'Comparison'>): ReactElement {
  const { testIds } = route.params;
  const formatDayTime = useDayTimeFormatter();
  const shareButton = (
    <IconButton
      icon={Share}
      label="Share as image"
      onPress={() => navigation.navigate('ComparisonImage', { testIds })}
    />
  );

  function renderScreen(comparison: Comparison): ReactElement {
    const names = getSideNames(comparison);
    return (
      <Screen
        header={<StackHeader title="Compare" onBack={navigation.goBack} trailing={shareButton} />}
      >
        <ComparisonConclusion comparison={comparison}>
          <NextStepButton comparison={comparison} />
        </ComparisonConclusion>
        <ConditionsNotice comparison={comparison} shouldShowValues />
        {comparison.kind === 'route' && comparison.overlap && (
          <>
            <ChangeMap
              overlap={comparison.overlap}
              names={names}
              layout="embedded"
              onExpand={() => navigation.navigate('ComparisonMap', { testIds })}
            />
            <ChangeLegend distancesM={comparison.overlap.distancesM} names={names} />
          </>
        )}
        {comparison.kind === 'floor' && (
          <ChangePlan laterTest={comparison.after} changes={comparison.pointChanges} />
        )}
        <ComparisonFigures comparison={comparison} formatStart={formatDayTime} />
        <LostProbeNote metrics={comparison.metrics} />
        {comparison.kind === 'floor' && <PointChangeList changes={comparison.pointChanges} />}
        <MeasurementNote timeSpan={getMonitoredTimeSpan(comparison)} />
      </Screen>
    );
  }

  return <ComparisonLoader testIds={testIds} renderScreen={renderScreen} />;
}
