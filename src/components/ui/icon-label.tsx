import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextColor, Text, type TextColor } from './text';
import { useTheme } from './theme';

type IconLabelProps = { icon: LucideIcon; label: string; iconColor?: TextColor };

/** A small icon followed by a caption. */
export function IconLabel({
  icon: Icon,
  label,
  iconColor = 'secondary',
}: IconLabelProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <Icon size={14} color={getTextColor(theme, iconColor)} style={styles.icon} />
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
