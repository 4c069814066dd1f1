import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';

type CardListProps<Item> = {
  introduction: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderContent: (item: Item) => ReactNode;
  onSelect: (item: Item) => void;
};

/** A scrolling list of pressable cards under a sentence that explains it. */
export function CardList<Item>({
  introduction,
  items,
  getKey,
  renderContent,
  onSelect,
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<Text color="secondary">{introduction}</Text>}
      renderItem={({ item }) => (
        <Card onPress={() => onSelect(item)} style={styles.card}>
          {renderContent(item)}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.medium, paddingHorizontal: spacing.screen },
  card: { marginTop: spacing.medium },
});
