import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const CARD_LIST_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };
const NO_SCROLL_ANCHORING = { disabled: true };

const ItemCountContext = createContext(0);

/** FlashList throws on a layout event from a cell whose item a shorter list no longer has. */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const itemCount = useContext(ItemCountContext);
  return <View {...viewProps} onLayout={(event) => index < itemCount && onLayout?.(event)} />;
}

export function VirtualList<Item>(listProps: ListProps<Item>): ReactNode {
  return (
    <ItemCountContext value={listProps.data?.length ?? 0}>
      <FlashList
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        {...listProps}
      />
    </ItemCountContext>
  );
}

function CardSeparator(): ReactNode {
  return <View className="h-3" />;
}

/** A list of cards with the screen's padding. */
export function CardList<Item>(listProps: ListProps<Item>): ReactNode {
  return (
    <VirtualList
      contentContainerStyle={CARD_LIST_STYLE}
      ItemSeparatorComponent={CardSeparator}
      {...listProps}
    />
  );
}
