import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';

/** Scrolls to a row that was selected from elsewhere. A change of the rows alone never scrolls. */
export function useKeepInSight<T extends { id: string }>(
  list: RefObject<FlashListRef<T> | null>,
  items: readonly T[] | undefined,
  selectedId: string | null | undefined,
): void {
  const reveal = useEffectEvent(() => {
    const rows = list.current;
    const index = items?.findIndex(({ id }) => id === selectedId) ?? -1;
    const row = index >= 0 && rows?.getLayout(index);
    if (!rows || !row) return;
    const top = row.y + rows.getFirstItemOffset();
    const least = top + row.height - rows.getWindowSize().height;
    rows.scrollToOffset({
      offset: Math.min(top, Math.max(least, rows.getAbsoluteLastScrollOffset())),
      animated: false,
    });
  });
  const loaded = !!items?.length;
  useEffect(() => reveal(), [selectedId, loaded]);
}
