import Gauge from 'lucide-react-native/icons/gauge';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOpenStartScreen } from '@/hooks/use-open-start-screen';
import { useSetting } from '@/hooks/use-setting';
import { useTest } from '@/hooks/use-test';
import type { NextStep } from '@/modules/analysis/assessment/speed-conclusion';
import type { SpeedTestOptions } from '@/modules/model/speed-result';

import { ReferenceTestButton } from './reference-test-button';
import { RemedyButton } from './remedy-button';

type TestSetupButtonProps = { label: string; optionChanges?: Partial<SpeedTestOptions> };

/** Opens the Start screen rather than starting, so that the data estimate is seen first. */
function TestSetupButton({ label, optionChanges }: TestSetupButtonProps): ReactElement {
  const openStartScreen = useOpenStartScreen();
  const [options, setOptions] = useSetting('speedTestOptions');

  function openTestSetup(): void {
    if (optionChanges) setOptions({ ...options, ...optionChanges });
    openStartScreen();
  }

  return <Button label={label} icon={Gauge} variant="surface" onPress={openTestSetup} />;
}

type NextStepButtonProps = { testId: string; nextStep: NextStep };

/** Renders nothing for an unsaved test, whose next step is to save it. */
export function NextStepButton({ testId, nextStep }: NextStepButtonProps): ReactElement | null {
  const navigation = useAppNavigation();
  const isSaved = useTest(testId) !== null;
  if (!isSaved) return null;

  switch (nextStep.kind) {
    case 'referenceTest':
      return <ReferenceTestButton originalTest={nextStep.originalTest} />;
    case 'remedies':
      return <RemedyButton cause={nextStep.cause} />;
    case 'newTest':
      return <TestSetupButton label="New test" />;
    case 'fullTest':
      return (
        <TestSetupButton
          label="Set up a full test"
          optionChanges={{ mode: 'tcp', direction: 'both' }}
        />
      );
    case 'share':
      return (
        <Button
          label="Share result"
          icon={Share}
          variant="surface"
          onPress={() => navigation.navigate('ResultImage', { testId })}
        />
      );
  }
}
