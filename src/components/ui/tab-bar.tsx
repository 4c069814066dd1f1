import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { spacing, useTheme } from './theme';
import { Touchable } from './touchable';
import { fontFamilies } from './typography';

/** VoiceOver announces tabs only inside a `tabbar`, a role that Android rejects. */
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <View accessibilityRole={BAR_ROLE} style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? tones.accent.text : colors.textSecondary;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused: isSelected, color, size: 24 })}
            <Text variant="axis" style={[styles.label, { color }]}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: 2,
    paddingBottom: spacing.tiny,
    paddingTop: spacing.small,
  },
  label: { fontFamily: fontFamilies.semibold },
});
