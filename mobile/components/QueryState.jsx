import { useTranslation } from 'react-i18next';
import { errorMessage, isRefusal } from '#mobile/platform/api-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './Notice';
import { Skeleton } from './Skeleton';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const text = errorMessage(error);
  if (isRefusal(error)) {
    return <EmptyState icon="lock-closed" title={t('errors.refusedTitle')} text={text} />;
  }
  const offline = error.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline' : 'alert-circle'}
      title={t(offline ? 'offline.emptyTitle' : 'errors.title')}
      text={offline ? t('offline.emptyText') : text}
      action={{ title: t('retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}

/** Older data stays on screen through any failure but a refusal. */
export const hasUsableData = (query) => query.data !== undefined && !isRefusal(query.error);

/** Says that what is shown could not be renewed. Offline, the banner says so already. */
export function RefetchNotice({ query, className }) {
  const { t } = useTranslation();
  if (!query.error || query.error.code === 'offline' || !hasUsableData(query)) return null;
  const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return (
    <ErrorNotice
      error={query.error}
      className={className}
      action={<Button small variant="outlined" title={t('retry')} onPress={retry} />}
    />
  );
}

/** Calls `children(data)` once there is data. Until then: a skeleton, or what went wrong. */
export function QueryState({ query, skeleton = <Skeleton />, children }) {
  if (!hasUsableData(query)) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      <RefetchNotice query={query} />
      {children(query.data)}
    </>
  );
}
