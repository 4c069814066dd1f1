import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { MeasurementNote } from '@/components/domain/measurement-note';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { CellLegend, CellMap } from './cell-map';
import { ComparisonLoader } from './comparison-loader';
import { ComparisonTable } from './comparison-table';
import { ConditionsNotice } from './conditions-notice';
import { OutcomeBanner } from './outcome-banner';
import { RunsCard } from './runs-card';
import { useDayTimeFormatter } from './use-day-time-formatter';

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
    return (
      <Screen
        header={<StackHeader title="Compare" onBack={navigation.goBack} trailing={shareButton} />}
      >
        <OutcomeBanner comparison={comparison} />
        <ConditionsNotice comparison={comparison} shouldShowValues />
        {comparison.kind === 'route' && comparison.outcome !== 'noOverlap' && (
          <>
            <CellMap
              comparison={comparison}
              layout="embedded"
              onExpand={() => navigation.navigate('ComparisonMap', { testIds })}
            />
            <CellLegend comparison={comparison} />
          </>
        )}
        <RunsCard comparison={comparison} formatStart={formatDayTime} />
        <ComparisonTable comparison={comparison} />
        <MeasurementNote />
      </Screen>
    );
  }

  return <ComparisonLoader testIds={testIds} renderScreen={renderScreen} />;
}
