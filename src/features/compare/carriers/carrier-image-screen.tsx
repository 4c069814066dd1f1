import type { ReactElement } from 'react';

import {
  getCarrierNames,
  listCarrierRows,
} from '@/components/domain/carriers/carrier-presentation';
import { getPeriodLabel } from '@/components/domain/dead-zones/dead-zone-presentation';
import { ImagePreviewScreen } from '@/components/domain/image-preview-screen';
import { useFormatters, useServices } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { CarrierComparison } from '@/modules/analysis/carriers/carrier-comparison';
import type { ComparedMetric } from '@/modules/analysis/comparison/comparison-rule';

import { SideBySideTable } from '../comparison-table';
import { CarrierComparisonLoader } from './carrier-comparison-loader';
import { CarrierConclusion } from './carrier-conclusion';

const TITLE = 'Carrier comparison';

/** Messaging apps crop a taller image. */
const SHOWN_METRICS: readonly ComparedMetric[] = ['outageRatio', 'download', 'typicalLatency'];

export function CarrierImageScreen({ route }: ScreenProps<'CarrierImage'>): ReactElement {
  const formatters = useFormatters();
  const { clock } = useServices();

  function renderScreen(comparison: CarrierComparison): ReactElement {
    const metrics = comparison.metrics.filter(({ metric }) => SHOWN_METRICS.includes(metric));
    return (
      <ImagePreviewScreen
        title={TITLE}
        timestamp={clock.getWallTimeMs()}
        caption={TITLE}
        timeSpan={comparison.timeSpan}
      >
        <CarrierConclusion comparison={comparison} />
        <SideBySideTable
          caption={getPeriodLabel(route.params.periodDays)}
          runLabels={getCarrierNames(comparison)}
          rows={listCarrierRows(formatters, { ...comparison, metrics })}
        />
      </ImagePreviewScreen>
    );
  }

  return <CarrierComparisonLoader {...route.params} renderScreen={renderScreen} />;
}
