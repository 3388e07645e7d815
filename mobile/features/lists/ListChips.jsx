import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '#mobile/components';
import { useLists } from '#mobile/entities/saved/queries';
import { NameSheet } from './NameSheet';
import { useListActions } from './useListActions';

const LEAD_IN = 48;

/** All of Saved's `rows`, or one list of them. `onShow` takes a list's id, or null. */
export function ListChips({ rows, shown, onShow }) {
  const { t } = useTranslation('lists');
  const lists = useLists();
  const { create } = useListActions();
  const [naming, setNaming] = useState(false);
  const strip = useRef(null);
  const counts = useMemo(() => {
    const ids = new Set(rows.map(({ id }) => id));
    return lists.map(({ itemIds }) => itemIds.filter((id) => ids.has(id)).length);
  }, [rows, lists]);

  // A list that was just made, kept or renamed may lie beyond the edge.
  const bringIntoView = ({ nativeEvent: { layout } }) =>
    strip.current?.scrollTo({ x: Math.max(0, layout.x - LEAD_IN), animated: false });

  return (
    <>
      <ChipRow ref={strip}>
        <View role="radiogroup" aria-label={t('title')} className="flex-row gap-2">
          <Chip
            role="radio"
            title={t('all')}
            count={rows.length}
            selected={!shown}
            onPress={() => onShow(null)}
          />
          {lists.map(({ id, name }, at) => (
            <Chip
              key={id}
              role="radio"
              title={name}
              count={counts[at]}
              selected={id === shown?.id}
              onLayout={(event) => id === shown?.id && bringIntoView(event)}
              onPress={() => onShow(id)}
            />
          ))}
        </View>
        <Chip icon="add" title={t('new')} onPress={() => setNaming(true)} />
      </ChipRow>
      {naming && (
        <NameSheet
          title={t('new')}
          action={t('create')}
          onName={(name) => create(name).then(onShow)}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
