import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { createContext, type ReactNode, useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

const GetItemCountContext = createContext<() => number>(() => 0);

export function RecyclingList<Item>(props: FlashListProps<Item>): ReactNode {
  const getItemCount = useLatestCallback(() => props.data?.length ?? 0);
  return (
    <GetItemCountContext value={getItemCount}>
      <FlashList
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </GetItemCountContext>
  );
}

/** A layout event can arrive after its item was removed, and FlashList throws on such an index. */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const getItemCount = useContext(GetItemCountContext);
  return <View {...props} onLayout={(event) => index < getItemCount() && onLayout?.(event)} />;
}
