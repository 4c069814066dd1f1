import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { RemedyButton } from '@/components/domain/analysis/remedy-button';
import { describeSurveyConclusion } from '@/components/domain/analysis/survey-conclusion';
import { Button } from '@/components/ui/button';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { assessSurvey } from '@/modules/analysis/assessment/survey-assessment';
import type { MonitorSurvey } from '@/modules/model/test-record';

/** The user can fix their own Wi-Fi. Any other result is one to show to someone else. */
function NextStepButton({ test }: { test: MonitorSurvey }): ReactElement {
  const navigation = useAppNavigation();
  const { wifi, beyondRouter } = test.monitorSummary.outageCountsByCause;

  if (assessSurvey(test).grade === null) {
    return (
      <Button
        variant="surface"
        icon={RotateCw}
        label="Monitor again"
        onPress={() => navigation.navigate('SurveySetup', { surveyType: 'monitor' })}
      />
    );
  }
  if (wifi > beyondRouter) return <RemedyButton cause="wifi" />;
  return (
    <Button
      variant="surface"
      icon={ImageIcon}
      label="Share as image"
      onPress={() => navigation.navigate('ResultImage', { testId: test.id })}
    />
  );
}

export function MonitorConclusionBanner({ test }: { test: MonitorSurvey }): ReactElement {
  return (
    <ConclusionBanner {...describeSurveyConclusion(useFormatters(), test)}>
      <NextStepButton test={test} />
    </ConclusionBanner>
  );
}
