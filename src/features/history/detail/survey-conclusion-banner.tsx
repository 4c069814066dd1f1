import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { RemedyButton } from '@/components/domain/analysis/remedy-button';
import { describeSurveyConclusion } from '@/components/domain/analysis/survey-conclusion';
import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { Button } from '@/components/ui/button';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { diagnoseRoom } from '@/modules/analysis/assessment/diagnosis';
import type { ProblemCause } from '@/modules/analysis/assessment/problem-cause';
import { assessSurvey } from '@/modules/analysis/assessment/survey-assessment';
import type { SurveyTest } from '@/modules/model/test-record';

function getLikelyCause(test: SurveyTest): ProblemCause {
  if (test.type === 'drive' || test.networkType === 'cellular') return 'cellular';
  const isBeyondRouter = test.type === 'room' && diagnoseRoom(test)?.cause === 'beyondRouter';
  return test.networkType === 'wifi' && !isBeyondRouter ? 'wifi' : 'provider';
}

function NextStepButton({ test }: { test: SurveyTest }): ReactElement {
  const navigation = useAppNavigation();
  const { grade } = assessSurvey(test);
  const openSetup = (): void => navigation.navigate('SurveySetup', { surveyType: test.type });

  if (grade === null) {
    return <Button variant="surface" icon={RotateCw} label="Survey again" onPress={openSetup} />;
  }
  if (grade !== 'good') return <RemedyButton cause={getLikelyCause(test)} />;
  if (test.type === 'room') {
    const { icon } = TEST_TYPE_PRESENTATIONS.room;
    return <Button variant="surface" icon={icon} label="Survey another spot" onPress={openSetup} />;
  }
  return (
    <Button
      variant="surface"
      icon={ImageIcon}
      label="Share as image"
      onPress={() => navigation.navigate('ResultImage', { testId: test.id })}
    />
  );
}

export function SurveyConclusionBanner({ test }: { test: SurveyTest }): ReactElement {
  return (
    <ConclusionBanner {...describeSurveyConclusion(useFormatters(), test)}>
      <NextStepButton test={test} />
    </ConclusionBanner>
  );
}
