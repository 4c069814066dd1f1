import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Action } from '@/components/ui/notice';
import { spacing } from '@/components/ui/theme';

type InsightPromptProps = { icon: LucideIcon; title: string; message: string; action: Action };

/** The empty state of an Insights section: what will appear there, and the test that fills it. */
export function InsightPrompt({ icon, title, message, action }: InsightPromptProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow leading={<IconTile icon={icon} />} title={title} subtitle={message} />
      <Button variant="secondary" {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tiny },
});
