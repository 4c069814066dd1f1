import type { ReactElement } from 'react';

import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { useFormatters } from '@/hooks/app-context';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { concludeSpeedTest } from '@/modules/analysis/assessment/speed-conclusion';
import type { SpeedTest } from '@/modules/model/test-record';

import { NextStepButton } from './next-step-button';
import { describeSpeedConclusion } from './speed-conclusion-presentation';

type SpeedConclusionBannerProps = { test: SpeedTest; hasButton?: boolean };

export function SpeedConclusionBanner({
  test,
  hasButton = true,
}: SpeedConclusionBannerProps): ReactElement {
  const conclusion = concludeSpeedTest(test, useFinishedTests());
  return (
    <ConclusionBanner {...describeSpeedConclusion(useFormatters(), conclusion)}>
      {hasButton && <NextStepButton testId={test.id} nextStep={conclusion.nextStep} />}
    </ConclusionBanner>
  );
}
