import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/units';

/** Rows inside a scroll view are not virtualised, so one press adds at most this many. */
const PAGE_SIZE = 100;
/** The button is as tall as two rows, so it replaces no fewer than this many. */
const MIN_HIDDEN_COUNT = 3;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** The singular name of an item: "split". */
  noun: string;
  renderRow: (item: Item, index: number) => ReactNode;
}

/** The first rows of a list, and a button that shows more. */
export function ExpandableRows<Item>({
  items,
  initialCount,
  noun,
  renderRow,
}: ExpandableRowsProps<Item>): ReactNode {
  const [rowLimit, setRowLimit] = useState(initialCount);
  const hiddenCount = items.length - rowLimit;
  const isTruncated = hiddenCount >= MIN_HIDDEN_COUNT;
  return (
    <>
      {(isTruncated ? items.slice(0, rowLimit) : items).map(renderRow)}
      {isTruncated && (
        <Button
          variant="text"
          label={`Show ${formatCount(Math.min(PAGE_SIZE, hiddenCount), `more ${noun}`)}`}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
