import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lightTheme, radii, useTheme } from '@/components/ui/theme';
import { useSurveyFloor, useSurveyPoints } from '@/hooks/use-floor-survey';
import { getPlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

import { HeatMapLayer } from './heat-map-layer';
import { PlanCanvas } from './plan-canvas';

const FRAME_SIZE = 72;
const PLAN_LONG_SIDE = 64;

/** The plan with its download heat map, without markers. */
export function FloorThumbnail({ test }: { test: FloorPlanSurvey }): ReactElement {
  const { colors } = useTheme();
  const floor = useSurveyFloor(test);
  const points = useSurveyPoints(test);
  const { aspectRatio } = test.floorPlanSummary;

  return (
    <View style={[styles.frame, { borderColor: colors.border }]}>
      <PlanCanvas
        size={getPlanSize(aspectRatio, PLAN_LONG_SIDE)}
        image={floor?.image ?? null}
        routerPosition={null}
        points={[]}
        renderOverlay={(size) =>
          points && (
            <HeatMapLayer points={points} metric="download" aspectRatio={aspectRatio} {...size} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: lightTheme.colors.surface,
    borderRadius: radii.tile,
    borderWidth: 1,
    height: FRAME_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    width: FRAME_SIZE,
  },
});
