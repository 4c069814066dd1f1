import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';

type OptionRowProps = { title: string; hint?: string; children: ReactNode };

/** An option's name and control, with a hint under both. The control wraps when they do not fit. */
export function OptionRow({ title, hint, children }: OptionRowProps): ReactElement {
  return (
    <View style={styles.option}>
      <View style={styles.row}>
        <Text variant="bodyStrong">{title}</Text>
        {children}
      </View>
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { gap: spacing.tiny },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    justifyContent: 'space-between',
  },
});
