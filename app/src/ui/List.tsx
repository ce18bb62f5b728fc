import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { Rule } from './layout';
import { ListCell } from './ListCell';
import { ErrorState, Loading } from './states';
import { useTheme } from './theme';

/** What `usePages` gives. A list held in memory needs only `items`. */
type Source<T> = {
  items: readonly T[] | undefined;
  listKey?: string;
  error?: { message: string };
  refetch?: () => unknown;
  loadMore?: () => void;
  loadingMore?: boolean;
};

type Props<T> = {
  source: Source<T>;
  renderItem: (item: T, index: number) => ReactElement | null;
  keyOf: (item: T) => string;
  /** Rows of different shapes, such as headings among trips, are recycled apart. */
  typeOf?: (item: T) => string;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** `slips` lie apart inside the gutter. `rows` run from edge to edge with a hairline between. `bare` adds nothing. */
  look?: 'slips' | 'rows' | 'bare';
  ref?: Ref<FlashListRef<T>>;
};

const separators = { slips: () => <View style={{ height: 8 }} />, rows: () => <Rule />, bare: undefined };

export function List<T>({
  source,
  renderItem,
  keyOf,
  typeOf,
  empty,
  header,
  footer,
  look = 'slips',
  ref,
}: Props<T>): ReactNode {
  const { items, listKey, error, refetch, loadMore, loadingMore } = source;
  const { gutter } = useTheme();
  const list = useRef<FlashListRef<T>>(null);
  useImperativeHandle(ref, () => list.current as FlashListRef<T>);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [listKey]);

  const [pulled, setPulled] = useState(false);
  const pull = async (): Promise<void> => {
    setPulled(true);
    await refetch?.();
    setPulled(false);
  };
  const waiting = error ? <ErrorState message={error.message} onRetry={() => refetch?.()} /> : <Loading />;
  const edge = look === 'rows' && !!items?.length && <Rule />;
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyOf}
      getItemType={typeOf}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={separators[look]}
      ListHeaderComponent={
        <>
          {header}
          {edge}
        </>
      }
      ListEmptyComponent={items ? empty : waiting}
      ListFooterComponent={
        <>
          {edge}
          {loadingMore ? <Loading /> : footer}
        </>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={pulled}
      onRefresh={refetch && (() => void pull())}
      // A new first row must show, and by default it would be added out of sight above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={look === 'slips' ? { padding: gutter } : undefined}
    />
  );
}
