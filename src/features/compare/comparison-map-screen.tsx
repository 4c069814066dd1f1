import type { ReactElement } from 'react';

import { getSideNames } from '@/components/domain/analysis/comparison-presentation';
import { NO_VERTICAL_INSETS } from '@/components/map/route-map';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { ChangeLegend, ChangeMap, NAMED_MAP_TITLE } from './change-map';
import { ComparisonLoader } from './comparison-loader';

export function ComparisonMapScreen({
  route,
  navigation,
}: ScreenProps<'ComparisonMap'>): ReactElement {
  function renderScreen(comparison: Comparison): ReactElement {
    const names = getSideNames(comparison);
    if (comparison.kind !== 'route' || comparison.overlap === null)
      throw new Error(
        `Comparison kind=${comparison.kind} with outcome=${comparison.outcome} has no map`,
      );
    return (
      <Screen
        isScrollable={false}
        header={
          <StackHeader
            title={names ? NAMED_MAP_TITLE : 'What changed'}
            onBack={navigation.goBack}
          />
        }
        footer={<ChangeLegend distancesM={comparison.overlap.distancesM} names={names} />}
      >
        <ChangeMap
          overlap={comparison.overlap}
          names={names}
          layout="fullScreen"
          insets={NO_VERTICAL_INSETS}
        />
      </Screen>
    );
  }

  return <ComparisonLoader testIds={route.params.testIds} renderScreen={renderScreen} />;
}
