import type { LucideIcon } from 'lucide-react-native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './pill';
import { Text } from './text';
import { radii, spacing, type Tone, useTheme } from './theme';

export type Action = { label: string; onPress: () => void };

type NoticeProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  action?: Action;
};

/** A tinted message within a screen, with the next action if there is one. */
export function Notice({ icon: Icon, tone, title, message, action }: NoticeProps): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon size={20} color={text} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="secondary">
            {message}
          </Text>
        )}
        {action && (
          <View style={styles.action}>
            <Chip {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

export function OfflineNotice(): ReactElement {
  return <Notice icon={CircleOff} tone="none" title="No connection – tests need a network." />;
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.medium,
    padding: spacing.large,
  },
  content: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', marginTop: spacing.tiny },
});
