import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from './use-double-tap-guard';

type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn'> & {
  style?: StyleProp<ViewStyle>;
};

/**
 * The base of every control: a button by default, dimmed while pressed or disabled. It ignores the
 * second tap of a double tap that began on another control.
 */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { recordTouch, runPress } = useDoubleTapGuard(pressableProps['aria-label']);
  const isUnavailable = disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      onPressIn={recordTouch}
      onPress={(event) => runPress(() => onPress?.(event))}
      style={({ pressed }) => [style, pressed && styles.pressed, isUnavailable && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
