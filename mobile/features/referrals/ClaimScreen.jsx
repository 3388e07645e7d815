import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Notice, QueryState, Screen, Skeleton, Text } from '#mobile/components';
import { Excerpt } from '#mobile/entities/professional/Excerpt';
import { ReferredSummary } from '#mobile/entities/referral/ReferredSummary';
import { api } from '#mobile/platform/api';
import { confirm } from '#mobile/platform/dialog';
import { useMe } from '#mobile/platform/session';
import { toast, toastError } from '#mobile/platform/toast';
import { claimPath, useClaim } from './queries';
import { useStartedClaim } from './started-claim';

function Answers({ code, author, onJoin }) {
  const { t } = useTranslation('referrals');
  const { professionalId } = useMe();

  async function removeMe() {
    const isSure = await confirm({
      title: t('claim.removeTitle'),
      message: t('claim.removeText', { author }),
      confirmLabel: t('claim.remove'),
      destructive: true,
    });
    if (!isSure) return;
    await api.post(`${claimPath(code)}/remove`);
    toast(t('claim.removed'));
    router.dismissTo('/');
  }

  return (
    <>
      <Text variant="secondary">{t('claim.text', { author })}</Text>
      <Button
        title={t(professionalId ? 'claim.tell' : 'claim.join', { author })}
        onPress={onJoin}
      />
      <Button
        variant="grey"
        title={t('claim.remove')}
        onPress={() => removeMe().catch(toastError)}
      />
    </>
  );
}

function Claim({ code, claim, hasAgreed }) {
  const { t } = useTranslation('referrals');
  const [, setStarted] = useStartedClaim();
  const { authorFirstName: author, name, text, isOwn, claimed } = claim;
  const isOpen = !isOwn && !claimed;

  // The editor tells the author as soon as there is a published profile.
  const join = useCallback(() => {
    setStarted({ ...claim, code });
    router.replace('/my-profile');
  }, [claim, code, setStarted]);

  const joinsAtOnce = isOpen && hasAgreed;
  useEffect(() => {
    if (joinsAtOnce) join();
  }, [joinsAtOnce, join]);
  if (joinsAtOnce) return <Skeleton rows={1} />;

  return (
    <Card className="w-full max-w-md gap-4 self-center">
      <Text variant="heading">{t('claim.headline', { author, name })}</Text>
      {text && <Excerpt lines={0}>{text}</Excerpt>}
      <View className="flex-row">
        <ReferredSummary referral={claim} />
      </View>
      {isOwn && <Notice text={t('claim.own', { name })} />}
      {claimed && <Notice tone="success" text={t('claim.told', { author })} />}
      {isOpen && <Answers code={code} author={author} onJoin={join} />}
    </Card>
  );
}

/** With `?join`, the visitor has read all this on the link's page, and goes on to the editor. */
export function ClaimScreen() {
  const { t } = useTranslation('referrals');
  const { code, join } = useLocalSearchParams();
  const { professionalId } = useMe();
  const query = useClaim(code);
  return (
    <Screen scroll back title={t('claim.title')}>
      <QueryState query={query}>
        {(claim) => (
          <Claim code={code} claim={claim} hasAgreed={Boolean(join) && !professionalId} />
        )}
      </QueryState>
    </Screen>
  );
}
