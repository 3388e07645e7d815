import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PagedList, SectionLabel } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { useClaimedReferrals } from '#mobile/entities/referral/own';
import { JoinedNotices } from '#mobile/features/referrals/JoinedNotices';
import { LostTexts } from './LostTexts';
import { groupSaved } from './saved-search.js';
import { PickableRow, SavedRow } from './SavedRow';
import { useLostTexts } from './useLostTexts';

const isHeading = (item) => item.id === undefined;
const keyOf = (item) => item.id ?? `category:${item.category}`;
const withHeadings = (rows) => groupSaved(rows).flatMap((section) => [section, ...section.rows]);

/**
 * With `picking` ({ ids, toggle }), rows are tick boxes. `arrangement` names the current view, and
 * `shownList` is the list that the rows are of, if any.
 */
export function SavedList({
  query,
  rows,
  shownList,
  grouped,
  arrangement,
  picking,
  header,
  empty,
}) {
  const { t } = useTranslation('saved');
  const list = useRef(null);
  const claimed = useClaimedReferrals();
  const lost = useLostTexts();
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
    const id = item.id;
    return picking ? (
      <PickableRow row={item} picked={picking.ids.includes(id)} onToggle={picking.toggle} />
    ) : (
      <SavedRow item={item} list={shownList} onEditNote={bringToTop} onSwiping={setSwiping} />
    );
  }

  return (
    <PagedList
      ref={list}
      query={query}
      items={items}
      header={
        <>
          <LostTexts {...lost} />
          <JoinedNotices referrals={claimed} />
          {header}
        </>
      }
      keyExtractor={keyOf}
      getItemType={(item) => (isHeading(item) ? 'heading' : item.kind)}
      renderItem={renderItem}
      scrollEnabled={!swiping}
      empty={empty}
    />
  );
}
