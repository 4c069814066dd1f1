import type { ReactElement, ReactNode } from 'react';

import {
  describeCarrierBasis,
  describeCarrierComparison,
} from '@/components/domain/carriers/carrier-presentation';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import type { CarrierComparison } from '@/modules/analysis/carriers/carrier-comparison';

type CarrierConclusionProps = { comparison: CarrierComparison; children?: ReactNode };

/** The conclusion, with `children` as its button, and the trips and distance behind it. */
export function CarrierConclusion({ comparison, children }: CarrierConclusionProps): ReactElement {
  const formatters = useFormatters();
  return (
    <>
      <ConclusionBanner {...describeCarrierComparison(formatters, comparison)}>
        {children}
      </ConclusionBanner>
      <Text variant="caption" color="secondary" isCentered>
        {describeCarrierBasis(formatters, comparison)}
      </Text>
    </>
  );
}
