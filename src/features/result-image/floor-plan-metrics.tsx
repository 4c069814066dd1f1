import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFloorConclusion } from '@/components/domain/floor-plan/floor-conclusion-presentation';
import { HeatMapLegend } from '@/components/domain/floor-plan/heat-map-legend';
import { PlanCanvas } from '@/components/domain/floor-plan/plan-canvas';
import { fitPlanSize } from '@/components/domain/floor-plan/plan-geometry';
import { useFloorResult, useHeatMapContent } from '@/components/domain/floor-plan/use-floor-result';
import type { LoadedTest } from '@/components/domain/test-loader';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { Text } from '@/components/ui/text';
import { lightTheme, radii, spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

const FRAME_PADDING = spacing.medium;
const MAX_PLAN_HEIGHT = 380;

export function FloorPlanMetrics({ test, events }: LoadedTest<FloorPlanSurvey>): ReactElement {
  const formatters = useFormatters();
  const [frameWidth, setFrameWidth] = useState(0);
  const result = useFloorResult({ test, events });
  const heatMapContent = useHeatMapContent(result, 'download');
  const size = fitPlanSize(test.floorPlanSummary.aspectRatio, {
    width: frameWidth - 2 * FRAME_PADDING,
    height: MAX_PLAN_HEIGHT,
  });

  return (
    <>
      {result.conclusion ? (
        <ConclusionBanner {...describeFloorConclusion(formatters, result.conclusion)} />
      ) : (
        <Text color="secondary">Some of this survey’s points are missing.</Text>
      )}
      <View
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        style={styles.frame}
      >
        <PlanCanvas {...heatMapContent} size={size} />
      </View>
      <HeatMapLegend points={result.points} metric="download" />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: lightTheme.colors.surface,
    borderRadius: radii.card,
    padding: FRAME_PADDING,
  },
});
