import type { ReactElement } from 'react';

import { ImagePreviewScreen } from '@/components/domain/image-preview-screen';
import { useFormatters } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { ComparisonConclusion } from './comparison-conclusion';
import { ComparisonFigures } from './comparison-figures';
import { ComparisonLoader } from './comparison-loader';
import { ConditionsNotice } from './conditions-notice';
import { getMonitoredTimeSpan } from './monitored-time-span';

const TITLE = 'Comparison';

/** Messaging apps crop a taller image. */
const MAX_TABLE_ROW_COUNT = 3;

export function ComparisonImageScreen({ route }: ScreenProps<'ComparisonImage'>): ReactElement {
  const { formatDateTime } = useFormatters();

  function renderScreen(comparison: Comparison): ReactElement {
    return (
      <ImagePreviewScreen
        title={TITLE}
        timestamp={comparison.after.startedAt}
        timeSpan={getMonitoredTimeSpan(comparison)}
        caption={TITLE}
      >
        <ComparisonConclusion comparison={comparison} />
        <ConditionsNotice comparison={comparison} />
        <ComparisonFigures
          comparison={comparison}
          formatStart={formatDateTime}
          maxRowCount={MAX_TABLE_ROW_COUNT}
        />
      </ImagePreviewScreen>
    );
  }

  return <ComparisonLoader testIds={route.params.testIds} renderScreen={renderScreen} />;
}
