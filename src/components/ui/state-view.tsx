import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './button';
import type { Action } from './notice';
import { Text } from './text';
import { radii, spacing, type Tone, useTheme } from './theme';
import { useIsCompactHeight } from './use-is-compact-height';

type StateViewProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
};

/** A full-screen empty or error state: an icon, a sentence and the next action. */
export function StateView({
  icon: Icon,
  tone = 'accent',
  title,
  message,
  action,
}: StateViewProps): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  const isCompact = useIsCompactHeight();
  const ringStyle = [styles.ring, { backgroundColor: tint, padding: isCompact ? 14 : 26 }];

  return (
    <View style={styles.container}>
      <View style={ringStyle}>
        <View style={ringStyle}>
          <Icon size={isCompact ? 32 : 44} color={text} />
        </View>
      </View>
      <View aria-live="polite" style={styles.text}>
        <Text variant="heading" isCentered role="heading">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

export function LoadingView({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={useTheme().tones.accent.fill} />
      <Text color="secondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.screen,
    justifyContent: 'center',
    paddingVertical: spacing.large,
  },
  ring: { borderRadius: radii.full },
  text: { gap: spacing.small, maxWidth: 320, width: '100%' },
  button: { maxWidth: '100%', minWidth: 220 },
});
