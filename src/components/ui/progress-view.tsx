import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './icon-tile';
import { ProgressBar } from './progress-bar';
import { Text } from './text';
import { spacing } from './theme';

type ProgressViewProps = { icon: LucideIcon; title: string; message: string; ratio: number };

/** Fills a screen while long work runs. */
export function ProgressView({ icon, title, message, ratio }: ProgressViewProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={title} style={styles.container}>
      <IconTile icon={icon} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <ProgressBar ratio={ratio} />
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
});
