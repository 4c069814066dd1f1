import { useId, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** Measured from the start of one touch to the start of the next. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

/** The minimum touch target size, so the centres of adjacent controls are never this close. */
const DOUBLE_TAP_RADIUS = 44;

/** The system sets `timestamp`, so a slow render between two touches does not separate them. */
type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

type DoubleTapGuard = {
  /** Call when a touch starts on the control. */
  recordTouch: (event: GestureResponderEvent) => void;
  /** Runs `action`, unless the touch completes a double tap that began on another control. */
  runPress: (action: () => void) => void;
};

/** Shared by all controls, because the first control is often unmounted before the second tap. */
let lastPress: { controlKey: string; touch: Touch } | null = null;

function isDoubleTap(first: Touch, second: Touch): boolean {
  const intervalMs = second.timestamp - first.timestamp;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return intervalMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
}

/**
 * Stops a double tap from also pressing the control that replaced the one it began on. Repeated
 * taps on one control all count. A control whose `label` changes counts as another control.
 */
export function useDoubleTapGuard(label = ''): DoubleTapGuard {
  const controlKey = useId() + label;
  const touchRef = useRef<Touch | null>(null);

  return {
    recordTouch: ({ nativeEvent: { pageX, pageY, timestamp } }) => {
      touchRef.current = { pageX, pageY, timestamp };
    },

    runPress: (action) => {
      const touch = touchRef.current;
      touchRef.current = null;
      // A screen reader presses without a touch.
      if (touch === null) return action();
      if (lastPress && lastPress.controlKey !== controlKey && isDoubleTap(lastPress.touch, touch)) {
        return;
      }
      lastPress = { controlKey, touch };
      action();
    },
  };
}
