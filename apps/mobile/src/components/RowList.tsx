import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Spinner } from './Progress';

// By default FlashList scrolls to keep its first row in view, which hides a row inserted above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface RowListProps<Item> extends FlashListProps<Item> {
  /** `undefined` while loading. */
  data: readonly Item[] | undefined;
  emptyState: ReactElement;
}

/** A virtualized list with its loading and empty states. */
export function RowList<Item>({
  data,
  emptyState,
  ...listProps
}: RowListProps<Item>): ReactElement {
  if (data === undefined) return <Spinner />;
  if (data.length === 0) return emptyState;
  return (
    <FlashList
      data={data}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  );
}
