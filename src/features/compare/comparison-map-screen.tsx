import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { CellLegend, CellMap } from './cell-map';
import { ComparisonLoader } from './comparison-loader';

/** The screen's header and footer already keep the map inside the safe area. */
const MAP_INSETS = { top: 0, bottom: 0 };

export function ComparisonMapScreen({
  route,
  navigation,
}: ScreenProps<'ComparisonMap'>): ReactElement {
  function renderScreen(comparison: Comparison): ReactElement {
    if (comparison.kind !== 'route')
      throw new Error(`Comparison kind=${comparison.kind} has no map`);
    return (
      <Screen
        isScrollable={false}
        header={<StackHeader title="What changed" onBack={navigation.goBack} />}
        footer={<CellLegend comparison={comparison} />}
      >
        <CellMap comparison={comparison} layout="fullScreen" insets={MAP_INSETS} />
      </Screen>
    );
  }

  return <ComparisonLoader testIds={route.params.testIds} renderScreen={renderScreen} />;
}
