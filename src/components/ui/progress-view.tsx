import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './icon-tile';
import { Text } from './text';
import { radii, spacing, useTheme } from './theme';

type ProgressViewProps = { icon: LucideIcon; title: string; message: string; ratio: number };

/** Fills a screen while long work runs. */
export function ProgressView({ icon, title, message, ratio }: ProgressViewProps): ReactElement {
  const { colors, tones } = useTheme();
  const width = `${100 * ratio}%` as const;
  return (
    <View accessible role="progressbar" aria-label={title} style={styles.container}>
      <IconTile icon={icon} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.fill, { backgroundColor: tones.accent.fill, width }]} />
      </View>
      <Text color="secondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.large,
    justifyContent: 'center',
    padding: spacing.large,
  },
  track: { alignSelf: 'stretch', borderRadius: radii.full, height: 6, overflow: 'hidden' },
  fill: { flex: 1 },
});
