import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';
import { estimateBytesPerHour } from '@/modules/measurement/survey/drive/data-estimate';

import { CarrierPicker } from './carrier-picker';
import { RouteIllustration } from './route-illustration';
import { SetupFrame } from './setup-frame';
import { SurveyInstructions } from './survey-instructions';
import { useSurveyStart } from './use-survey-start';

export function CoverageSetup(): ReactElement {
  const { canStart, isStarting, startSurvey } = useSurveyStart('coverage');
  const isCompact = useIsCompactHeight();
  const bytesPerHour = estimateBytesPerHour('quality');

  return (
    <SetupFrame
      surveyType="coverage"
      bytesPerHour={bytesPerHour}
      footer={
        <Button
          label="Start"
          isDisabled={!canStart}
          isLoading={isStarting}
          onPress={() => startSurvey({ type: 'coverage' })}
        />
      }
    >
      {!isCompact && <RouteIllustration />}
      <SurveyInstructions
        title="Walk at your usual pace"
        subtitle="Your route is coloured good, fair or poor as you go."
        bytesPerHour={bytesPerHour}
      />
      <CarrierPicker />
    </SetupFrame>
  );
}
