import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/components/ui/theme';
import { type TextVariant, textVariants } from '@/components/ui/typography';
import { useFormatters } from '@/hooks/app-context';

const FRAME_COUNT = 6;
const EASE_TIMING = { duration: 220, easing: Easing.out(Easing.quad) };

/** A TextInput is the only view whose text the UI thread can change without a React render. */
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type EasedSpeedProps = { mbps: number; variant: TextVariant };

/** Animates to `mbps`. Each frame's text is precomputed, because a worklet cannot format it. */
export function EasedSpeed({ mbps, variant }: EasedSpeedProps): ReactElement {
  const { colors } = useTheme();
  const { formatSpeed } = useFormatters();
  const { lineHeight, ...fontStyle } = textVariants[variant];
  const previousMbpsRef = useRef(mbps);
  const frames = useSharedValue([formatSpeed(mbps).value]);
  const frameIndex = useSharedValue(0);

  useEffect(() => {
    const stepMbps = (mbps - previousMbpsRef.current) / FRAME_COUNT;
    previousMbpsRef.current = mbps;
    const lastIndex = FRAME_COUNT - 1;
    frameIndex.set(0);
    frames.set(
      Array.from(
        { length: FRAME_COUNT },
        (_, index) => formatSpeed(mbps - (lastIndex - index) * stepMbps).value,
      ),
    );
    frameIndex.set(withTiming(lastIndex, EASE_TIMING));
  }, [mbps, formatSpeed, frames, frameIndex]);

  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text = frames.get()[Math.round(frameIndex.get())];
    return { text, defaultValue: text };
  });

  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      allowFontScaling={false}
      animatedProps={animatedProps}
      style={[styles.number, fontStyle, { color: colors.text, height: lineHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    padding: 0,
    pointerEvents: 'none',
    textAlign: 'center',
    width: '100%',
  },
});
