import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import type { PlanPosition } from '@/modules/model/site';

const MAX_ZOOM = 6;
const BUTTON_ZOOM = 2.5;

/** How far the edge of a zoomed plan can be dragged into the frame. */
const PAN_MARGIN = 12;

type PlanZoom = {
  /** Updated when a pinch ends. */
  zoom: number;
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  toggleZoom: () => void;
  /** Converts coordinates within the frame. The result is outside 0 to 1 beside the plan. */
  convertToPlanPosition: (x: number, y: number) => PlanPosition;
};

/** Pan and zoom for a plan of `planSize` that is centred in a frame of `frameSize`. */
export function usePlanZoom(frameSize: PlanSize, planSize: PlanSize): PlanZoom {
  const [zoom, setZoom] = useState(1);
  const viewport = useSharedValue({ scale: 1, offsetX: 0, offsetY: 0 });

  function setViewport(scale: number, offsetX: number, offsetY: number): void {
    'worklet';
    const maxX = Math.max(0, (planSize.width * scale - frameSize.width) / 2 + PAN_MARGIN);
    const maxY = Math.max(0, (planSize.height * scale - frameSize.height) / 2 + PAN_MARGIN);
    viewport.set({
      scale,
      offsetX: clamp(offsetX, -maxX, maxX),
      offsetY: clamp(offsetY, -maxY, maxY),
    });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { scale, offsetX, offsetY } = viewport.get();
      const nextScale = clamp(scale * scaleChange, 1, MAX_ZOOM);
      // The part of the plan under the fingers stays under them.
      const anchorX = focalX - frameSize.width / 2;
      const anchorY = focalY - frameSize.height / 2;
      setViewport(
        nextScale,
        anchorX - ((anchorX - offsetX) * nextScale) / scale,
        anchorY - ((anchorY - offsetY) * nextScale) / scale,
      );
    })
    .onEnd(() => scheduleOnRN(setZoom, viewport.get().scale));

  // Until the plan is zoomed in, a drag scrolls the screen.
  const pan = Gesture.Pan()
    .enabled(zoom > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, offsetX, offsetY } = viewport.get();
      setViewport(scale, offsetX + changeX, offsetY + changeY);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = viewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return {
    zoom,
    gesture: Gesture.Simultaneous(pinch, pan),
    animatedStyle,

    toggleZoom: () => {
      const nextZoom = zoom > 1 ? 1 : BUTTON_ZOOM;
      setViewport(nextZoom, 0, 0);
      setZoom(nextZoom);
    },

    convertToPlanPosition: (x, y) => {
      const { scale, offsetX, offsetY } = viewport.get();
      return {
        x: 0.5 + (x - frameSize.width / 2 - offsetX) / (planSize.width * scale),
        y: 0.5 + (y - frameSize.height / 2 - offsetY) / (planSize.height * scale),
      };
    },
  };
}
