import ServerIcon from 'lucide-react-native/icons/server';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Chevron } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Server } from '@/modules/model/server';

type ServerSummaryProps = { server: Server; description: string; status?: ReactNode };

/** A server's name with its status, and a description under them. */
export function ServerSummary({ server, description, status }: ServerSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.nameLine}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {server.name}
        </Text>
        {status}
      </View>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {description}
      </Text>
    </View>
  );
}

/** The selected server, as a button that opens the picker. */
export function ServerCard(summaryProps: ServerSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('ServerPicker')} style={styles.card}>
      <IconTile icon={ServerIcon} />
      <ServerSummary {...summaryProps} />
      <Chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing.medium },
  summary: { flex: 1 },
  nameLine: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  name: { maxWidth: '100%' },
});
