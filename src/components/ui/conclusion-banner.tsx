import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radii, spacing, type Tone, useTheme } from './theme';
import { preventUnitWrapping } from './typography';
import { useAnnouncement } from './use-announcement';

export type ConclusionText = {
  /** About six words. */
  title: string;
  /** One sentence with at most three numbers. */
  evidence: string;
};

export type ConclusionPresentation = ConclusionText & { icon: LucideIcon; tone: Tone };

type ConclusionBannerProps = ConclusionPresentation & {
  /** The button for the next step. */
  children?: ReactNode;
};

export function ConclusionBanner({
  icon: Icon,
  tone,
  title,
  evidence,
  children,
}: ConclusionBannerProps): ReactElement {
  const { colors, tones } = useTheme();
  useAnnouncement(`${title}. ${evidence}`);

  return (
    <View style={[styles.surface, { backgroundColor: colors.surface }]}>
      <View style={[styles.surface, styles.content, { backgroundColor: tones[tone].tint }]}>
        <View style={styles.titleRow}>
          <Icon size={24} color={tones[tone].text} />
          <Text variant="heading" role="heading" style={styles.title}>
            {preventUnitWrapping(title)}
          </Text>
        </View>
        <Text>{preventUnitWrapping(evidence)}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.card },
  content: { gap: spacing.small, padding: spacing.large },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  title: { flex: 1 },
});
