/** Where a list goes on: the sort values of the last row read. Hand it back as it came. */
export type Cursor = (string | number)[];

/** `next` is null at the end of the list. */
export type Page<Item> = { items: Item[]; next: Cursor | null };

export type PageRequest = { after?: Cursor | null; limit?: number };

export const PAGE_SIZE = 40;

export type Order = { columns: string[]; direction: 'ASC' | 'DESC' };

/** The pieces of a query that reads on from a cursor along an index, at the same cost however deep the page lies. */
export function paging({ columns, direction }: Order, { after, limit = PAGE_SIZE }: PageRequest) {
  const list = columns.join(', ');
  const placeholders = columns.map((_, index) => `$after${index}`).join(', ');
  return {
    cursorColumn: `json_array(${list}) AS cursor`,
    pastCursor: after ? `(${list}) ${direction === 'ASC' ? '>' : '<'} (${placeholders})` : 'true',
    orderAndLimit: `ORDER BY ${columns.map((column) => `${column} ${direction}`).join(', ')} LIMIT $limit`,
    // One row more than asked for tells whether the list goes on.
    params: { ...Object.fromEntries((after ?? []).map((value, index) => [`after${index}`, value])), limit: limit + 1 },
  };
}

export function pageOf<Item>(rows: (Item & { cursor?: string })[], { limit = PAGE_SIZE }: PageRequest): Page<Item> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1)?.cursor : undefined;
  for (const item of items) delete item.cursor;
  return { items, next: last ? JSON.parse(last) : null };
}
