import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { spacing } from './theme';

type SectionProps = { title: string; footnote?: string; children: ReactNode };

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="label" color="secondary" role="heading">
      {title}
    </Text>
  );
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="secondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small, marginTop: spacing.tiny },
});
