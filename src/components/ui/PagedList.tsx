import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { PagedQueryResult } from '@/hooks/useStoreQuery';
import { QueryView } from './QueryView';
import { RecyclingList } from './RecyclingList';

interface Props<Item> {
  query: PagedQueryResult<Item>;
  emptyState: ReactNode;
  contentStyle?: ViewStyle;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized list of cards that loads the next page near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  contentStyle,
  renderItem,
}: Props<Item>): ReactNode {
  return (
    <QueryView query={query}>
      {(items) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <RecyclingList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <View style={{ paddingBottom: 8 }}>{renderItem(item)}</View>}
            contentContainerStyle={contentStyle}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
            onEndReachedThreshold={2}
          />
        )
      }
    </QueryView>
  );
}
