import { useTranslation } from 'react-i18next';
import { ErrorState, Sheet, Skeleton } from '#mobile/components';
import { hasUsableData } from '#mobile/components/QueryState';
import { forgetHandover, useHandover } from '#mobile/entities/link/arrival';
import { RecommendSheet } from './RecommendSheet';

function WithHandover({ profile, draft, onClose, ...sheet }) {
  const path = `/recommend/${profile.slug}`;
  const handover = useHandover(path);
  if (handover.isPending) return null;

  function close() {
    forgetHandover(path);
    onClose();
  }
  return (
    <RecommendSheet profile={profile} draft={draft ?? handover.data} onClose={close} {...sheet} />
  );
}

/**
 * The sheet starts from the profile in `query`, so it waits for the server's word rather than an
 * old copy. It takes up what the user wrote on the professional's link page.
 */
export function FreshRecommendSheet({ query, name, ...sheet }) {
  const { t } = useTranslation('recommendations');
  if (query.isFetchedAfterMount && hasUsableData(query)) {
    return <WithHandover profile={query.data} {...sheet} />;
  }
  return (
    <Sheet title={t('sheet.title', { name })} onClose={sheet.onClose}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton rows={2} />
      )}
    </Sheet>
  );
}
