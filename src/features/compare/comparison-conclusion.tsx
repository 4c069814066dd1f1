import type { ReactElement, ReactNode } from 'react';

import { describeComparison } from '@/components/domain/analysis/comparison-presentation';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { useFormatters } from '@/hooks/app-context';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { listOmissions } from './omissions';
import { OmissionsNotice } from './omissions-notice';

type ComparisonConclusionProps = { comparison: Comparison; children?: ReactNode };

/** The conclusion, with `children` as its button, and what it leaves out. */
export function ComparisonConclusion({
  comparison,
  children,
}: ComparisonConclusionProps): ReactElement {
  const formatters = useFormatters();
  const omissions = listOmissions(formatters, comparison);
  return (
    <>
      <ConclusionBanner {...describeComparison(formatters, comparison)}>
        {children}
      </ConclusionBanner>
      <OmissionsNotice omissions={omissions} />
    </>
  );
}
