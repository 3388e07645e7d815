import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** Loads the next page of a `query` that no PagedList shows. Other props go to the Button. */
export function ShowMore({ query, hasMore = query.hasNextPage, ...props }) {
  const { t } = useTranslation();
  if (!hasMore) return null;
  return (
    <Button
      small
      variant="plain"
      title={t('showMore')}
      loading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
      {...props}
    />
  );
}
