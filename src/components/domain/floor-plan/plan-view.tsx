import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { lightTheme, radii, sizes, spacing, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { PlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import { type PlanPosition, planPositionSchema } from '@/modules/model/site';

import { PlanCanvas, type PlanContent } from './plan-canvas';
import { fitPlanSize, PLAN_REGIONS } from './plan-geometry';
import { PlanZoomContext } from './plan-markers';
import { usePlanZoom } from './use-plan-zoom';

const FRAME_PADDING = spacing.medium;
/** The zoom button straddles the frame's corner, so that it covers no marker. */
const ZOOM_BUTTON_OVERHANG = spacing.small;
const MIN_FRAME_HEIGHT = 180;
const DEFAULT_MAX_HEIGHT_RATIO = 0.55;

const REGION_ACTIONS = PLAN_REGIONS.map(({ name }) => ({ name, label: `Tap the ${name}` }));

type PlanViewProps = PlanContent & {
  aspectRatio: number;
  maxHeight?: number;
  /** Shown below the plan. */
  legend?: ReactNode;
  /** `zoomedSize` is the plan's current size on screen, for hit testing. */
  onPlanPress?: (position: PlanPosition, zoomedSize: PlanSize) => void;
};

/** A floor's plan at the full width, with pan and zoom. */
export function PlanView({
  aspectRatio,
  maxHeight,
  legend,
  onPlanPress,
  ...content
}: PlanViewProps): ReactElement {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(windowSize.width - 2 * spacing.screen);
  const maxFrameHeight = Math.max(
    MIN_FRAME_HEIGHT,
    maxHeight ?? windowSize.height * DEFAULT_MAX_HEIGHT_RATIO,
  );
  const size = fitPlanSize(aspectRatio, {
    width: frameWidth - 2 * FRAME_PADDING,
    height: maxFrameHeight - 2 * FRAME_PADDING,
  });
  const frameHeight = Math.max(MIN_FRAME_HEIGHT, size.height + 2 * FRAME_PADDING);
  const { zoom, gesture, animatedStyle, toggleZoom, convertToPlanPosition } = usePlanZoom(
    { width: frameWidth, height: frameHeight },
    size,
  );

  function pressPlan(position: PlanPosition): void {
    if (!planPositionSchema.safeParse(position).success) return;
    onPlanPress?.(position, { width: size.width * zoom, height: size.height * zoom });
  }

  function pressRegion({ nativeEvent }: AccessibilityActionEvent): void {
    const region = PLAN_REGIONS.find(({ name }) => name === nativeEvent.actionName);
    if (region) pressPlan(region.position);
  }

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .maxDistance(spacing.medium)
    .runOnJS(true)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) pressPlan(convertToPlanPosition(x, y));
    });

  const ZoomIcon = zoom > 1 ? ZoomOut : ZoomIn;

  return (
    <View style={styles.container}>
      <GestureDetector
        gesture={Gesture.Race(gesture, tap)}
        touchAction={zoom > 1 ? 'none' : 'pan-y'}
      >
        <View
          accessible
          role="img"
          aria-label="Floor plan"
          accessibilityActions={onPlanPress && REGION_ACTIONS}
          onAccessibilityAction={pressRegion}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setFrameWidth(layout.width)
          }
          style={[styles.frame, { borderColor: colors.border, height: frameHeight }]}
        >
          <Animated.View style={animatedStyle}>
            <PlanZoomContext value={zoom}>
              <PlanCanvas size={size} {...content} />
            </PlanZoomContext>
          </Animated.View>
        </View>
      </GestureDetector>
      <Touchable
        aria-label={zoom > 1 ? 'Zoom out' : 'Zoom in'}
        onPress={toggleZoom}
        style={styles.zoomButton}
      >
        <View
          style={[
            styles.zoomIcon,
            { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
          ]}
        >
          <ZoomIcon size={16} color={colors.text} />
        </View>
      </Touchable>
      {legend}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.small,
    marginRight: -ZOOM_BUTTON_OVERHANG,
    paddingRight: ZOOM_BUTTON_OVERHANG,
    paddingTop: ZOOM_BUTTON_OVERHANG,
  },
  frame: {
    alignItems: 'center',
    backgroundColor: lightTheme.colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  zoomButton: {
    alignItems: 'flex-end',
    height: sizes.touchTarget,
    position: 'absolute',
    right: 0,
    top: 0,
    width: sizes.touchTarget,
  },
  zoomIcon: { borderRadius: radii.full, borderWidth: 1, padding: 6 },
});
