import { type ReactElement, useState } from 'react';

import { Button } from './button';
import { ListCard } from './card';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 25;

type PagedListCardProps<Item> = {
  items: readonly Item[];
  /** Returns a row with a key. */
  renderRow: (item: Item) => ReactElement;
};

/** A ListCard that shows INITIAL_ROW_COUNT rows, and a button that appends the next page. */
export function PagedListCard<Item>({ items, renderRow }: PagedListCardProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageRowCount = Math.min(PAGE_ROW_COUNT, items.length - rowCount);
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderRow)}
      {nextPageRowCount > 0 && (
        <Button
          variant="link"
          label={`Show ${nextPageRowCount} more`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}
