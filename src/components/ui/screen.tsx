import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from './theme';

/** The distance between a focused field and the keyboard, so that the field's error stays visible. */
const KEYBOARD_OFFSET = 72;

type ScreenProps = {
  header?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom. The keyboard covers it, so a form keeps its button among its fields. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself. It then gets no margins. */
  isScrollable?: boolean;
};

/** The frame of a screen: background, safe areas, margins, scrolling and keyboard avoidance. */
export function Screen({
  header,
  children,
  footer,
  isScrollable = true,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // Without a footer, content scrolls under the home indicator and ends above it.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset - scrollInset,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: scrollInset + spacing.medium }]}
          style={styles.fill}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.screen,
  },
  footer: {
    gap: spacing.small,
    paddingBottom: spacing.medium,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.small,
  },
});
