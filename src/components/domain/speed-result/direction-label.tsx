import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing, useTheme } from '@/components/ui/theme';
import type { TextVariant } from '@/components/ui/typography';
import type { TransferDirection } from '@/modules/model/speed-result';

import { DIRECTION_PRESENTATIONS } from './direction-presentation';

type DirectionLabelProps = { direction: TransferDirection; variant?: TextVariant };

export function DirectionLabel({
  direction,
  variant = 'bodyStrong',
}: DirectionLabelProps): ReactElement {
  const { label, icon: Icon, tone } = DIRECTION_PRESENTATIONS[direction];
  const color = useTheme().tones[tone].text;
  return (
    <View style={styles.row}>
      <Icon size={16} color={color} />
      <Text variant={variant} color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', columnGap: spacing.tiny, flexDirection: 'row', flexWrap: 'wrap' },
});
