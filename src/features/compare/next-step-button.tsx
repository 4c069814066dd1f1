import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { getSideNames } from '@/components/domain/analysis/comparison-presentation';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { TestType } from '@/modules/model/test-record';

export function RunAgainButton({ testType }: { testType: TestType }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="surface"
      icon={RotateCw}
      label={testType === 'speed' ? 'Run another test' : 'Run another survey'}
      onPress={() =>
        testType === 'speed'
          ? navigation.popTo('Tabs', { screen: 'Speed' })
          : navigation.navigate('SurveySetup', { surveyType: testType })
      }
    />
  );
}

/** Opens the result that has a problem, for its cause and remedies, or else offers another run. */
export function NextStepButton({ comparison }: { comparison: Comparison }): ReactElement {
  const navigation = useAppNavigation();
  const { outcome, before, after } = comparison;
  const isOtherSideWorse = outcome === 'better' && getSideNames(comparison) !== null;

  if (outcome === 'worse' || outcome === 'mixed' || isOtherSideWorse) {
    const testId = isOtherSideWorse ? before.id : after.id;
    return (
      <Button
        variant="surface"
        icon={Search}
        label="See what’s wrong"
        onPress={() => navigation.push('TestDetail', { testId })}
      />
    );
  }

  return <RunAgainButton testType={after.type} />;
}
