import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useRefreshControl } from "../../../hooks/useRefreshControl";
import { createStyles } from "../../../theme/createStyles";
import { spacing } from "../../../theme/tokens";
import { Divider } from "../Divider";
import { EmptyState, type EmptyStateProps } from "../EmptyState";
import { LoadingState } from "../LoadingState";
import { Stack } from "../Stack";
import { QueryFallback } from "./QueryFallback";
import { getDisplayableData, type QueryState } from "./QueryState";
import { RefetchErrorBanner } from "./RefetchErrorBanner";

type ListData<Item> = Item[] | { pages: { items: Item[] }[] };

interface ListQueryState<Item> extends QueryState<ListData<Item>> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> {
  /** A query whose data is an array, or an infinite query whose pages have `items`. */
  query: ListQueryState<Item>;
  renderItem: (item: Item) => ReactElement;
  getKey: (item: Item) => string;
  empty: EmptyStateProps;
  /** Scrolls with the list, and stays mounted in the loading, empty and error states. */
  header?: ReactNode;
  /** Follows the items, or the state that replaces them. */
  footer?: ReactElement;
  /** `gap` suits cards and `divider` suits `ListRow`s. */
  separator?: "gap" | "divider";
}

function Gap() {
  return <View style={{ height: spacing.md }} />;
}

export function QueryList<Item>({
  query,
  renderItem,
  getKey,
  empty,
  header,
  footer,
  separator = "gap"
}: QueryListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);

  // The previous argument's items stay visible while a search loads, but not after it fails.
  const data = query.error ? getDisplayableData(query) : query.data;
  const items = useMemo(
    () => (Array.isArray(data) ? data : data?.pages.flatMap((page) => page.items)),
    [data]
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  return (
    <FlashList
      data={items ?? []}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={getKey}
      ItemSeparatorComponent={separator === "gap" ? Gap : Divider}
      ListHeaderComponent={
        <Stack>
          {header}
          {items && <RefetchErrorBanner query={query} />}
          {/* Adds the stack's gap above the first item only when the header renders something. */}
          <View />
        </Stack>
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {items ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
        </View>
      }
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : footer}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // With the default, an item inserted at the top is scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(() => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl },
  placeholder: { minHeight: 360 }
}));
