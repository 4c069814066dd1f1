import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TransferDirection } from '@/modules/model/speed-result';

import { Text } from '../text';
import { spacing, useTheme } from '../theme';
import { DIRECTION_PRESENTATIONS } from './direction-presentation';

export function DirectionLabel({ direction }: { direction: TransferDirection }): ReactElement {
  const { label, icon: Icon, tone } = DIRECTION_PRESENTATIONS[direction];
  const color = useTheme().tones[tone].text;
  return (
    <View style={styles.row}>
      <Icon size={16} color={color} />
      <Text variant="bodyStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.tiny },
});
