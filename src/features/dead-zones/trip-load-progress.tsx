import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { ProgressView } from '@/components/ui/progress-view';
import { useFormatters } from '@/hooks/app-context';
import type { TripLoad } from '@/hooks/use-trips';
import type { Formatters } from '@/modules/format/formatters';

export function describeProgress(
  { formatInteger }: Formatters,
  { loadedCount, totalCount }: TripLoad,
): string {
  if (loadedCount === totalCount) return 'Looking for dead zones';
  return `Reading trip ${formatInteger(loadedCount + 1)} of ${formatInteger(totalCount)}`;
}

export function TripLoadProgress({ tripLoad }: { tripLoad: TripLoad }): ReactElement {
  return (
    <ProgressView
      icon={Route}
      title={describeProgress(useFormatters(), tripLoad)}
      message="You can leave. Wayping continues from here when you come back."
      ratio={tripLoad.loadedCount / Math.max(tripLoad.totalCount, 1)}
    />
  );
}
