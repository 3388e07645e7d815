export const listsHolding = (lists, id) => lists.filter(({ itemIds }) => itemIds.includes(id));

/** A list with or without an entry. Ids stay in the server's order, so equal lists compare equal. */
export function withItem(list, itemId, isIn) {
  const others = list.itemIds.filter((id) => id !== itemId);
  return { ...list, itemIds: isIn ? [...others, itemId].sort() : others };
}
