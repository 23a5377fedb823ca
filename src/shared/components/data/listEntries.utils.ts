export type ListEntry<Item> =
  | {type: 'section'; key: string; title: string; item: Item}
  | {type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean};

/** Flattens `items` for FlashList, inserting a section entry wherever the title changes. */
export function buildListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getSectionTitle?: (item: Item) => string,
): ListEntry<Item>[] {
  const titles = items.map(item => getSectionTitle?.(item) ?? '');
  const entries: ListEntry<Item>[] = [];

  items.forEach((item, index) => {
    const key = getKey(item);
    const title = titles[index];
    const isFirst = title !== titles[index - 1];
    if (isFirst && title) {
      entries.push({type: 'section', key: `section-${key}`, title, item});
    }
    entries.push({
      type: 'item',
      key,
      item,
      isFirst,
      isLast: title !== titles[index + 1],
    });
  });
  return entries;
}
