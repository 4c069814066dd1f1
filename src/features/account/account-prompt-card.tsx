import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Action } from '@/components/ui/notice';
import { spacing, type Tone } from '@/components/ui/theme';

type AccountPromptCardProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  primaryAction: Action;
  secondaryAction: Action;
};

/** An account state that waits for the user to choose one of two actions. */
export function AccountPromptCard({
  icon,
  tone,
  title,
  message,
  primaryAction,
  secondaryAction,
}: AccountPromptCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={message} />
      <ButtonRow>
        <Button {...primaryAction} />
        <Button {...secondaryAction} variant="secondary" />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingTop: spacing.tiny },
});
