import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, useTheme } from './theme';

type IconTileProps = { icon: LucideIcon; tone?: Tone };

export function IconTile({ icon: Icon, tone = 'accent' }: IconTileProps): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon size={22} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radii.tile,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
