export type Cursor = string | null;

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor;
}

/** The `infiniteQueryOptions` of every paged list. Send `pageParam` as the `cursor` parameter. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
