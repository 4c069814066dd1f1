import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextColor } from './text';
import { sizes, spacing, useTheme } from './theme';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  /** Secondary text at the end of the row. It moves below the title when both do not fit. */
  value?: string;
  /** Follows `value`, and wraps like it. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

export function Chevron(): ReactElement {
  return <ChevronRight size={20} color={useTheme().colors.textSecondary} />;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  badge,
  leading,
  onPress,
  trailing = onPress && <Chevron />,
  isDisabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" color={titleColor} style={styles.wrappingText}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="secondary" style={styles.wrappingText}>
              {value}
            </Text>
          )}
          {badge}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: sizes.touchTarget + spacing.small,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1 },
  titleLine: {
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  wrappingText: { maxWidth: '100%' },
});
