import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { ChangeLegend, ChangeMap } from './change-map';
import { ComparisonLoader } from './comparison-loader';

/** The screen's header and footer already keep the map inside the safe area. */
const MAP_INSETS = { top: 0, bottom: 0 };

export function ComparisonMapScreen({
  route,
  navigation,
}: ScreenProps<'ComparisonMap'>): ReactElement {
  function renderScreen(comparison: Comparison): ReactElement {
    if (comparison.kind !== 'route' || comparison.overlap === null)
      throw new Error(
        `Comparison kind=${comparison.kind} with outcome=${comparison.outcome} has no map`,
      );
    return (
      <Screen
        isScrollable={false}
        header={<StackHeader title="What changed" onBack={navigation.goBack} />}
        footer={<ChangeLegend overlap={comparison.overlap} />}
      >
        <ChangeMap overlap={comparison.overlap} layout="fullScreen" insets={MAP_INSETS} />
      </Screen>
    );
  }

  return <ComparisonLoader testIds={route.params.testIds} renderScreen={renderScreen} />;
}
