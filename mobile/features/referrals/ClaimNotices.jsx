import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorNotice, Notice, Text } from '#mobile/components';
import { errorMessage, isRefusal } from '#mobile/platform/api-error';
import { useOffline } from '#mobile/platform/reachability';
import { toast, toastError } from '#mobile/platform/toast';
import { useAnswerForNumber, useIsReferredByNumber, useTellAuthor } from './queries';
import { profileValuesFrom, useStartedClaim } from './started-claim';

function StartedClaim({ claim: { code, authorFirstName: author }, published, onEnd, onDisown }) {
  const { t } = useTranslation('referrals');
  const offline = useOffline();
  const { mutate: tell, error } = useTellAuthor((failure) => {
    const mayYetWork = failure && (!isRefusal(failure) || failure.code === 'publish_first');
    if (mayYetWork) return;
    toast(failure ? errorMessage(failure) : t('claim.told', { author }));
    onEnd();
  });
  useEffect(() => {
    if (published && !offline) tell(code);
  }, [published, offline, tell, code]);

  if (error) {
    const retry = (
      <Button small variant="outlined" title={t('common:retry')} onPress={() => tell(code)} />
    );
    return <ErrorNotice error={error} action={retry} />;
  }
  return (
    <Notice
      icon="thumbs-up"
      text={t(published ? 'claim.telling' : 'claim.publishTells', { author })}
      action={
        !published && <Button small variant="plain" title={t('claim.notMe')} onPress={onDisown} />
      }
    />
  );
}

function ReferredByNumber() {
  const { t } = useTranslation('referrals');
  const answering = useAnswerForNumber();
  const answer = (tell) =>
    answering.mutateAsync(tell).then(() => tell && toast(t('byNumber.told')), toastError);
  return (
    <Card tinted className="gap-2">
      <Text variant="name">{t('byNumber.title')}</Text>
      <Text variant="secondary" tone="body">
        {t('byNumber.text')}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button small variant="outlined" title={t('byNumber.no')} onPress={() => answer(false)} />
        <Button small title={t('byNumber.yes')} className="grow" onPress={() => answer(true)} />
      </View>
    </Card>
  );
}

/**
 * For the editor's `form`: fills a new profile in from a claim link, tells the link's author on
 * publishing, and then asks about any others who pass the professional's number on.
 */
export function ClaimNotices({ profile, form }) {
  const [claim, setClaim] = useStartedClaim();
  const published = Boolean(profile?.published);
  const isReferred = useIsReferredByNumber(published && !claim);

  useEffect(() => {
    if (!claim || claim.isFilledIn || profile) return;
    setClaim({ ...claim, isFilledIn: true });
    form.change(profileValuesFrom(claim));
  }, [claim, setClaim, profile, form]);

  // Somebody else's number must not stay in the draft.
  function disown() {
    const theirs = profileValuesFrom(claim).socialLinks.map(({ url }) => url);
    const socialLinks = form.values.socialLinks.filter(({ url }) => !theirs.includes(url));
    if (claim.isFilledIn) form.change({ socialLinks });
    setClaim(null);
  }

  if (claim)
    return (
      <StartedClaim
        claim={claim}
        published={published}
        onEnd={() => setClaim(null)}
        onDisown={disown}
      />
    );
  return isReferred ? <ReferredByNumber /> : null;
}
