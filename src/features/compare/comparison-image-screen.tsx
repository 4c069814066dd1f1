import type { ReactElement } from 'react';

import { ImagePreviewScreen } from '@/components/domain/image-preview-screen';
import { useFormatters } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { ComparisonLoader } from './comparison-loader';
import { ComparisonTable } from './comparison-table';
import { ConditionsNotice } from './conditions-notice';
import { OutcomeBanner } from './outcome-banner';
import { RunsCard } from './runs-card';

const TITLE = 'Comparison';

/** Messaging apps crop a taller image. */
const MAX_TABLE_ROW_COUNT = 3;

export function ComparisonImageScreen({ route }: ScreenProps<'ComparisonImage'>): ReactElement {
  const { formatDateTime } = useFormatters();

  function renderScreen(comparison: Comparison): ReactElement {
    return (
      <ImagePreviewScreen title={TITLE} timestamp={comparison.after.startedAt} caption={TITLE}>
        <OutcomeBanner comparison={comparison} />
        <ConditionsNotice comparison={comparison} />
        <RunsCard comparison={comparison} formatStart={formatDateTime} />
        <ComparisonTable comparison={comparison} maxRowCount={MAX_TABLE_ROW_COUNT} />
      </ImagePreviewScreen>
    );
  }

  return <ComparisonLoader testIds={route.params.testIds} renderScreen={renderScreen} />;
}
