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
  /** Returns a heading for the first item of each group. */
  getHeading?: (item: Item) => string | null;
  renderContent: (item: Item) => ReactNode;
  onSelect: (item: Item) => void;
};

/** A scrolling list of pressable cards under a sentence that explains it. */
export function CardList<Item>({
  introduction,
  items,
  getKey,
  getHeading,
  renderContent,
  onSelect,
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<Text color="secondary">{introduction}</Text>}
      renderItem={({ item }) => {
        const heading = getHeading?.(item);
        return (
          <>
            {heading && (
              <Text variant="heading" role="heading" style={styles.heading}>
                {heading}
              </Text>
            )}
            <Card onPress={() => onSelect(item)} style={styles.card}>
              {renderContent(item)}
            </Card>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.medium, paddingHorizontal: spacing.screen },
  heading: { marginTop: spacing.large },
  card: { marginTop: spacing.medium },
});
