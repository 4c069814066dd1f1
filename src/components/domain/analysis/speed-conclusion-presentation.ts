import type { ConclusionPresentation } from '@/components/ui/conclusion-banner';
import type { FailureCause } from '@/modules/analysis/assessment/failure-cause';
import type { SpeedAssessment } from '@/modules/analysis/assessment/speed-assessment';
import type { SpeedConclusion } from '@/modules/analysis/assessment/speed-conclusion';
import type { Formatters } from '@/modules/format/formatters';

import { describeBottleneck, describeConnection } from './conclusion-presentation';
import { FAILURE_PRESENTATIONS } from '../speed-result/failure-presentation';

function describeFailure(cause: FailureCause): ConclusionPresentation {
  const { message, ...presentation } = FAILURE_PRESENTATIONS[cause];
  return { ...presentation, evidence: message };
}

function describeAssessment(
  formatters: Formatters,
  assessment: SpeedAssessment,
): ConclusionPresentation {
  const presentation = describeConnection(formatters, assessment);
  // A problem on the local network also limits the internet, but a good result says nothing of it.
  return assessment.serverScope === 'local' && assessment.grade === 'good'
    ? { ...presentation, title: 'Your local network is good' }
    : presentation;
}

export function describeSpeedConclusion(
  formatters: Formatters,
  conclusion: SpeedConclusion,
): ConclusionPresentation {
  switch (conclusion.kind) {
    case 'failure':
      return describeFailure(conclusion.cause);
    case 'single':
      return describeAssessment(formatters, conclusion.assessment);
    case 'pair':
      return describeBottleneck(formatters, conclusion.problem, conclusion.bottleneck);
  }
}
