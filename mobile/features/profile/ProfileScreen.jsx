import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  IconButton,
  Notice,
  PagedList,
  QueryState,
  Screen,
  SectionLabel,
  Skeleton,
} from '#mobile/components';
import { useProfile, useProfilePreview } from '#mobile/entities/professional/queries';
import { SaveButton } from '#mobile/entities/saved/SaveButton';
import { OwnRecommendation } from '#mobile/features/recommendations/OwnRecommendation';
import { useRecommendations } from '#mobile/features/recommendations/queries';
import { RecommendationCard } from '#mobile/features/recommendations/RecommendationCard';
import { FreshRecommendSheet } from '#mobile/features/recommendations/FreshRecommendSheet';
import { SafetyButton, SafetyMenu } from '#mobile/features/safety/SafetyMenu';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { errorMessage, isRefusal } from '#mobile/platform/api-error';
import { useMe } from '#mobile/platform/session';
import { shareText } from '#mobile/platform/share';
import { toastError } from '#mobile/platform/toast';
import { ContactActions, OwnerActions } from './ProfileActions';
import { ProfileDetails } from './ProfileDetails';
import { ProfileHero } from './ProfileHero';
import { TrustCard } from './TrustCard';

const nothing = <></>;

function ProfileBody({ query, professional, isOwn, onRecommend, onMenu }) {
  const { t } = useTranslation('profile');
  const recommendations = useRecommendations(professional.id);
  const byOthers = itemsOf(recommendations.data).filter(({ isViewer }) => !isViewer);
  const mine = professional.myRecommendation;
  const refetch = () => Promise.all([query.refetch(), recommendations.refetch()]);

  const header = (
    <>
      {professional.published === false && (
        <Notice tone="warning" icon="eye-off" text={t('unpublished')} />
      )}
      <ProfileHero professional={professional} isOwn={isOwn}>
        {isOwn ? (
          <OwnerActions professional={professional} />
        ) : (
          <ContactActions professional={professional} />
        )}
      </ProfileHero>
      <TrustCard professional={professional} onRecommend={isOwn || mine ? null : onRecommend} />
      {mine && <OwnRecommendation recommendation={mine} onReplace={onRecommend} />}
      <QueryState query={{ ...query, refetch }} skeleton={<Skeleton rows={2} />}>
        {(profile) => <ProfileDetails profile={profile} />}
      </QueryState>
      {byOthers.length > 0 && <SectionLabel>{t('recommendations')}</SectionLabel>}
    </>
  );
  // One message is enough when the profile and its recommendations fail together.
  const error = query.error && !query.data ? null : recommendations.error;
  return (
    <PagedList
      query={{ ...recommendations, error, refetch }}
      items={byOthers}
      header={header}
      skeleton={query.data ? <Skeleton rows={1} /> : nothing}
      renderItem={({ item }) => (
        <RecommendationCard recommendation={item} onMenu={() => onMenu(item)} />
      )}
    />
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const { id, recommend } = useLocalSearchParams();
  const me = useMe();
  const isNarrow = useNarrow();
  const query = useProfile(id);
  const preview = useProfilePreview(id);
  const [menuFor, setMenuFor] = useState(null);
  const professional = isRefusal(query.error) ? null : (query.data ?? preview);

  if (query.error?.status === 404) {
    return (
      <Screen back scroll>
        <EmptyState
          icon="eye-off"
          title={errorMessage(query.error)}
          text={t('unavailableHint')}
          action={{ title: t('common:missing.action'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }

  if (!professional) {
    return (
      <Screen back scroll>
        {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />}
      </Screen>
    );
  }

  // The sheet lists the services, which a card alone does not hold.
  function openRecommendSheet() {
    if (query.error && !query.data) return toastError(query.error);
    router.setParams({ recommend: '1' });
    query.refetch({ cancelRefetch: false });
  }

  const isOwn = professional.userId === me.id;
  const actions = (
    <>
      {professional.published && (
        <IconButton
          icon="share-outline"
          label={t('shareLink')}
          onPress={() => shareText(professional.publicUrl)}
        />
      )}
      {!isOwn && <SaveButton labelled={!isNarrow} professional={professional} />}
      {!isOwn && (
        <SafetyButton
          person={{ ...professional, id: professional.userId }}
          content={{ kind: 'profile', id: professional.id }}
        />
      )}
    </>
  );
  return (
    <Screen back actions={actions} updatedAt={query.dataUpdatedAt}>
      <ProfileBody
        query={query}
        professional={professional}
        isOwn={isOwn}
        onRecommend={openRecommendSheet}
        onMenu={setMenuFor}
      />
      {recommend === '1' && query.data && !isOwn && (
        <FreshRecommendSheet
          query={query}
          name={query.data.displayName}
          onClose={() => router.setParams({ recommend: undefined })}
        />
      )}
      {menuFor && (
        <SafetyMenu
          title={t('recommendations:menu.title', { name: menuFor.author.displayName })}
          person={menuFor.author}
          content={{ kind: 'recommendation', id: menuFor.id }}
          onClose={() => setMenuFor(null)}
        />
      )}
    </Screen>
  );
}
