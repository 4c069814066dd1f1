import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { radii, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';

const PULSE_TIMING = { duration: 1800, easing: Easing.inOut(Easing.sin) };

type StartButtonProps = { onPress: () => void; isDisabled: boolean; shouldPulse: boolean };

export function StartButton({ onPress, isDisabled, shouldPulse }: StartButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const { fill, tint } = isDisabled ? tones.none : tones.accent;
  const diameter = useIsCompactHeight() ? 168 : 300;
  const pulse = useSharedValue(0);

  useEffect(() => {
    if (!shouldPulse) return;
    pulse.set(0);
    pulse.set(withRepeat(withTiming(1, PULSE_TIMING), -1, true));
    return () => cancelAnimation(pulse);
  }, [pulse, shouldPulse]);

  const outerRingStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pulse.get(), [0, 1], [0.45, 0.7]),
    transform: [{ scale: interpolate(pulse.get(), [0, 1], [1, 0.9]) }],
  }));
  const innerRingStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(pulse.get(), [0, 1], [0.84, 0.79]) }],
  }));

  return (
    <View style={[styles.centered, { width: diameter, height: diameter }]}>
      {!isDisabled && (
        <>
          <Animated.View style={[styles.ring, { backgroundColor: tint }, outerRingStyle]} />
          <Animated.View style={[styles.ring, { backgroundColor: tint }, innerRingStyle]} />
        </>
      )}
      <Touchable
        aria-label="Start"
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.centered, styles.button, { backgroundColor: fill }]}
      >
        <Text variant="title" style={{ color: colors.onAccent }}>
          Start
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: radii.full, height: '100%', position: 'absolute', width: '100%' },
  button: { borderRadius: radii.full, height: '68%', width: '68%' },
});
