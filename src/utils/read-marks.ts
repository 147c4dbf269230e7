import type { InboxItem, ReadMarks } from '../shared/contract/notifications';

/** The inbox as it will be once the server has heard of these marks. `unread` also counts items that are not loaded. */
export function withMarks(
  items: readonly InboxItem[],
  unread: number,
  { ids, upTo }: ReadMarks,
): { items: InboxItem[]; unread: number } {
  const from = items.findIndex(({ id }) => id === upTo);
  const marked = items.map((item, index) =>
    !item.read && (ids.includes(item.id) || (from >= 0 && index >= from)) ? { ...item, read: true } : item,
  );
  const count = (some: readonly InboxItem[]): number => some.filter(({ read }) => !read).length;
  return {
    items: marked,
    unread: from >= 0 ? count(marked) : Math.max(0, unread - count(items) + count(marked)),
  };
}
