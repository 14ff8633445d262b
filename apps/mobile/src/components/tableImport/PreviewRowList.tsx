import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";

import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Divider } from "../ui/Divider";
import { Stack } from "../ui/Stack";

interface PreviewRowListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  /** The sections above the rows. */
  children: ReactNode;
}

/** The rows of a previewed file, which can number thousands. */
export function PreviewRowList<Item>({ items, renderItem, children }: PreviewRowListProps<Item>) {
  const styles = useStyles();

  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<Stack gap="xl">{children}</Stack>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(() => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md }
}));
