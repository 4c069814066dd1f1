import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lightTheme, radii, useTheme } from '@/components/ui/theme';
import { useSurveyFloor, useSurveyPoints } from '@/hooks/use-floor-survey';
import { getPlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

import { HeatMapLayer } from './heat-map-layer';
import { PlanCanvas, type PlanContent } from './plan-canvas';

const DEFAULT_FRAME_SIZE = 72;
const FRAME_PADDING = 4;

type PlanThumbnailProps = Pick<PlanContent, 'image' | 'renderOverlay'> & {
  aspectRatio: number;
  frameSize?: number;
};

export function PlanThumbnail({
  aspectRatio,
  frameSize = DEFAULT_FRAME_SIZE,
  ...content
}: PlanThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.frame, { borderColor: colors.border, height: frameSize, width: frameSize }]}
    >
      <PlanCanvas
        {...content}
        size={getPlanSize(aspectRatio, frameSize - 2 * FRAME_PADDING)}
        routerPosition={null}
        points={[]}
      />
    </View>
  );
}

/** The plan with its download heat map, without markers. */
export function FloorThumbnail({ test }: { test: FloorPlanSurvey }): ReactElement {
  const floor = useSurveyFloor(test);
  const points = useSurveyPoints(test);
  const { aspectRatio } = test.floorPlanSummary;

  return (
    <PlanThumbnail
      aspectRatio={aspectRatio}
      image={floor?.image ?? null}
      renderOverlay={(size) =>
        points && (
          <HeatMapLayer points={points} metric="download" aspectRatio={aspectRatio} {...size} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: lightTheme.colors.surface,
    borderRadius: radii.tile,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
