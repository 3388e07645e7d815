import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSame } from '#rules/same.js';
import { toast } from '#mobile/platform/toast';

/** Gives `remove(index)`. Its Undo puts the item into the list as that is by then. */
export function useUndoableRemoval(list) {
  const { t } = useTranslation('editor');
  const latest = useRef(list);
  const [dismissals] = useState([]);
  useEffect(() => {
    latest.current = list;
  });
  useEffect(() => () => dismissals.forEach((dismiss) => dismiss()), [dismissals]);

  function putBack(item, index) {
    const { items, onChange } = latest.current;
    if (items.some((other) => isSame(other, item))) return;
    onChange([...items.slice(0, index), item, ...items.slice(index)]);
  }

  return (index) => {
    const item = list.items[index];
    list.onChange(list.items.filter((_, other) => other !== index));
    const message = t('removedItem', { item: list.describe(item).title });
    dismissals.push(toast(message, { onUndo: () => putBack(item, index) }));
  };
}
