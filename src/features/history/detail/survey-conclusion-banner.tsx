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
import type { MonitorSurvey, RouteSurvey } from '@/modules/model/test-record';

type SurveyProps = { test: RouteSurvey | MonitorSurvey };

/** Returns null when the user has nothing to fix: a good route, or outages beyond their own Wi-Fi. */
function findRemediableCause(test: RouteSurvey | MonitorSurvey): ProblemCause | null {
  if (test.type === 'monitor') {
    const { wifi, beyondRouter } = test.monitorSummary.outageCountsByCause;
    return wifi > beyondRouter ? 'wifi' : null;
  }
  if (assessSurvey(test).grade === 'good') return null;
  if (test.type === 'drive' || test.networkType === 'cellular') return 'cellular';
  return test.networkType === 'wifi' ? 'wifi' : 'provider';
}

function NextStepButton({ test }: SurveyProps): ReactElement {
  const navigation = useAppNavigation();
  const openSetup = (): void => navigation.navigate('SurveySetup', { surveyType: test.type });

  if (assessSurvey(test).grade === null) {
    const label = test.type === 'monitor' ? 'Monitor again' : 'Survey again';
    return <Button variant="surface" icon={RotateCw} label={label} onPress={openSetup} />;
  }
  const cause = findRemediableCause(test);
  if (cause !== null) return <RemedyButton cause={cause} />;
  return (
    <Button
      variant="surface"
      icon={ImageIcon}
      label="Share as image"
      onPress={() => navigation.navigate('ResultImage', { testId: test.id })}
    />
  );
}

export function SurveyConclusionBanner({ test }: SurveyProps): ReactElement {
  return (
    <ConclusionBanner {...describeSurveyConclusion(useFormatters(), test)}>
      <NextStepButton test={test} />
    </ConclusionBanner>
  );
}
