import type { ReactElement } from 'react';

import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { useFormatters } from '@/hooks/app-context';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { describeOutcome, getOutcomeTitle } from './describe-outcome';
import { OUTCOME_PRESENTATIONS } from './outcome-presentation';

export function OutcomeBanner({ comparison }: { comparison: Comparison }): ReactElement {
  return (
    <ConclusionBanner
      {...OUTCOME_PRESENTATIONS[comparison.outcome]}
      title={getOutcomeTitle(comparison)}
      evidence={describeOutcome(useFormatters(), comparison)}
    />
  );
}
