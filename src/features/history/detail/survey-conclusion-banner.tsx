import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { RemedyButton } from '@/components/domain/analysis/remedy-button';
import { describeSurveyConclusion } from '@/components/domain/analysis/survey-conclusion';
import { Button } from '@/components/ui/button';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ProblemCause } from '@/modules/analysis/assessment/problem-cause';
import { assessSurvey } from '@/modules/analysis/assessment/survey-assessment';
import type { RouteSurvey } from '@/modules/model/test-record';

function getLikelyCause(test: RouteSurvey): ProblemCause {
  if (test.type === 'drive' || test.networkType === 'cellular') return 'cellular';
  return test.networkType === 'wifi' ? 'wifi' : 'provider';
}

function NextStepButton({ test }: { test: RouteSurvey }): ReactElement {
  const navigation = useAppNavigation();
  const { grade } = assessSurvey(test);
  const openSetup = (): void => navigation.navigate('SurveySetup', { surveyType: test.type });

  if (grade === null) {
    return <Button variant="surface" icon={RotateCw} label="Survey again" onPress={openSetup} />;
  }
  if (grade !== 'good') return <RemedyButton cause={getLikelyCause(test)} />;
  return (
    <Button
      variant="surface"
      icon={ImageIcon}
      label="Share as image"
      onPress={() => navigation.navigate('ResultImage', { testId: test.id })}
    />
  );
}

export function SurveyConclusionBanner({ test }: { test: RouteSurvey }): ReactElement {
  return (
    <ConclusionBanner {...describeSurveyConclusion(useFormatters(), test)}>
      <NextStepButton test={test} />
    </ConclusionBanner>
  );
}
