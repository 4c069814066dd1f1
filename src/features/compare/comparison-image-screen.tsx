import type { ReactElement } from 'react';

import { ImagePreviewScreen } from '@/components/domain/analysis/image-preview-screen';
import { useFormatters } from '@/components/domain/formatters-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useShareImage } from '@/hooks/use-share-image';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { ComparisonLoader } from './comparison-loader';
import { ComparisonTable } from './comparison-table';
import { ConditionsNotice } from './conditions-notice';
import { OutcomeBanner } from './outcome-banner';
import { RunsCard } from './runs-card';

const TITLE = 'Comparison';

/** Messaging apps crop a taller image. */
const MAX_TABLE_ROW_COUNT = 3;

type ComparisonImageProps = { comparison: Comparison; onBack: () => void };

function ComparisonImage({ comparison, onBack }: ComparisonImageProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const imageSharing = useShareImage(TITLE, comparison.after.startedAt);
  return (
    <ImagePreviewScreen {...imageSharing} caption={TITLE} onBack={onBack}>
      <OutcomeBanner comparison={comparison} />
      <ConditionsNotice comparison={comparison} />
      <RunsCard comparison={comparison} formatStart={formatDateTime} />
      <ComparisonTable comparison={comparison} maxRowCount={MAX_TABLE_ROW_COUNT} />
    </ImagePreviewScreen>
  );
}

export function ComparisonImageScreen({
  route,
  navigation,
}: ScreenProps<'ComparisonImage'>): ReactElement {
  return (
    <ComparisonLoader
      testIds={route.params.testIds}
      renderScreen={(comparison) => (
        <ComparisonImage comparison={comparison} onBack={navigation.goBack} />
      )}
    />
  );
}
