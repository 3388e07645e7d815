import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, Icon, Sheet, Text } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { savedKinds } from '#mobile/entities/saved/kinds.js';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { useAccount } from '#mobile/platform/session';
import { toast, toastError } from '#mobile/platform/toast';
import { RecommendByIdSheet } from './RecommendByIdSheet';

function Claimant({ claimant, onLeave }) {
  const { t } = useTranslation('referrals');
  const { id, displayName: name, photoUrl, category, areaLabel, confirmedByFriend } = claimant;

  function open() {
    onLeave();
    router.push(`/pro/${id}`);
  }

  return (
    <View className="gap-1.5">
      <Card
        tinted
        padded={false}
        accessibilityHint={t('joined.open', { name })}
        onPress={open}
        className="flex-row items-center gap-3 p-3"
      >
        <Avatar square size={60} name={name} photoUrl={photoUrl} />
        <View className="flex-1">
          <Text variant="name">{name}</Text>
          <Text variant="secondary">{`${categoryName(category)} · ${areaLabel}`}</Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Card>
      {!confirmedByFriend && <Text variant="caption">{t('joined.check')}</Text>}
    </View>
  );
}

/** Asks a referral's author whether a profile is the person they meant. */
export function ClaimantSheet({ referral, claimant, onClose }) {
  const { t } = useTranslation('referrals');
  const { api, saved, queryClient } = useAccount();
  const { id, name, text, hired, shared, barredBy } = referral;
  const path = `/referrals/${id}`;
  const professionalId = claimant.id;

  async function confirm(values) {
    const recommendation = await api.post(`${path}/confirm`, values).catch(async (error) => {
      // Gone already: an earlier try, whose reply was lost, may have posted it.
      const profile =
        error.code === 'referral_gone' && (await api.get(`/professionals/${professionalId}`));
      if (!profile?.myRecommendation) throw error;
      return profile.myRecommendation;
    });
    await saved.learn(id, null);
    return recommendation;
  }

  async function swap() {
    const item = await api.post(`${path}/swap`, { professionalId });
    await Promise.all([
      saved.learn(id, null),
      saved.learn(professionalId, savedKinds.professional.toRow(item)),
    ]);
    toast(t('joined.swapped', { name: claimant.displayName }));
  }

  const decline = async () =>
    saved.learn(
      id,
      savedKinds.referral.toRow(await api.delete(`${path}/claimants/${professionalId}`)),
    );

  const thenClose = (action) => () =>
    action().then(onClose, (error) => {
      toastError(error);
      refreshTrust(queryClient);
    });

  const title = t('joined.title', { name });
  const who = <Claimant claimant={claimant} onLeave={onClose} />;
  // Someone who only kept a copy has nothing of their own to post.
  const posts = (shared || !claimant.confirmedByFriend) && barredBy !== 'operator';
  const answers = (
    <>
      <Button
        variant={posts ? 'outlined' : 'filled'}
        title={t('joined.swap')}
        onPress={thenClose(swap)}
      />
      <Button variant="grey" title={t('joined.decline')} onPress={thenClose(decline)} />
    </>
  );

  if (posts) {
    return (
      <RecommendByIdSheet
        professional={claimant}
        draft={{ text, hired }}
        variation={{
          title,
          action: t('joined.confirm'),
          above: who,
          below: answers,
          send: confirm,
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} footer={answers} onClose={onClose}>
      {who}
      <Text variant="secondary">{t('joined.swapText')}</Text>
    </Sheet>
  );
}
