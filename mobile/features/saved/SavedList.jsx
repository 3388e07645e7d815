import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PagedList, SectionLabel } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { groupSaved } from './saved-search.js';
import { PickableRow, SavedRow } from './SavedRow';

const isHeading = (item) => item.professionalId === undefined;
const keyOf = (item) => item.professionalId ?? `category:${item.category}`;
const withHeadings = (rows) => groupSaved(rows).flatMap((section) => [section, ...section.rows]);

/** With `picking` ({ ids, toggle }), rows are tick boxes. `arrangement` names the current view. */
export function SavedList({
  query,
  rows,
  grouped,
  arrangement,
  unsentIds,
  drafts,
  picking,
  empty,
}) {
  const { t } = useTranslation('saved');
  const list = useRef(null);
  const [swiping, setSwiping] = useState(false);
  const items = useMemo(() => (grouped ? withHeadings(rows) : rows), [rows, grouped]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [arrangement]);

  // On a phone the keyboard is about to cover the lower half of the list.
  const bringToTop = useCallback((item) => {
    if (Platform.OS !== 'web') list.current?.scrollToItem({ item, animated: true });
  }, []);

  function renderItem({ item }) {
    if (isHeading(item)) {
      const name = item.category ? categoryName(item.category) : t('otherGroup');
      return <SectionLabel>{`${name} · ${item.rows.length}`}</SectionLabel>;
    }
    const id = item.professionalId;
    return picking ? (
      <PickableRow row={item} picked={picking.ids.includes(id)} onToggle={picking.toggle} />
    ) : (
      <SavedRow
        row={item}
        unsent={unsentIds.has(id)}
        drafts={drafts}
        onEditNote={bringToTop}
        onSwiping={setSwiping}
      />
    );
  }

  return (
    <PagedList
      ref={list}
      query={query}
      items={items}
      keyExtractor={keyOf}
      getItemType={(item) => (isHeading(item) ? 'heading' : 'row')}
      renderItem={renderItem}
      scrollEnabled={!swiping}
      empty={empty}
    />
  );
}
