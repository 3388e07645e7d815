import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice, SectionLabel, ShowMore } from '#mobile/components';
import { itemsOf } from '#mobile/hooks/usePagedQuery';

const FIRST_ROWS = 3;
const MORE_ROWS = 20;

/** A section above the friends. It starts short so that they stay in reach, and hides if empty. */
export function ShortList({ title, query, Row }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const items = itemsOf(query.data);
  const failed = query.error && query.error.code !== 'offline';
  if (items.length === 0 && !failed) return null;

  function showMore() {
    setShown(shown + MORE_ROWS);
    if (query.hasNextPage && shown + MORE_ROWS > items.length) query.fetchNextPage();
  }

  const retry = (
    <Button small variant="outlined" title={t('retry')} onPress={() => query.refetch()} />
  );
  return (
    <View className="gap-3">
      <SectionLabel>{title}</SectionLabel>
      {failed && <ErrorNotice error={query.error} action={retry} />}
      {items.slice(0, shown).map((item) => (
        <Row key={item.id} item={item} />
      ))}
      <ShowMore
        query={query}
        hasMore={shown < items.length || query.hasNextPage}
        label={`${t('showMore')}: ${title}`}
        onPress={showMore}
      />
    </View>
  );
}
