import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconButton, Notice, SettingsRow, SwitchRow, Text } from '#mobile/components';
import { AskForRecommendation } from '#mobile/features/recommendations/AskForRecommendation';
import { MailOffer } from '#mobile/features/settings/MailNotices';
import { copyText } from '#mobile/platform/clipboard';
import { shareText } from '#mobile/platform/share';

function PublicLink({ profile }) {
  const { t } = useTranslation('editor');
  return (
    <>
      <View className="flex-row items-center gap-1 rounded-control bg-fill py-2 pl-3 pr-1">
        <View className="flex-1">
          <Text variant="caption">{t('publish.link')}</Text>
          <Text selectable variant="secondary" tone="heading">
            {profile.publicUrl}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          variant="plain"
          label={t('publish.copy')}
          onPress={() => copyText(profile.publicUrl)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          icon="share-outline"
          title={t('common:share')}
          disabled={!profile.published}
          className="grow"
          onPress={() => shareText(profile.publicUrl)}
        />
        <Button
          small
          variant="outlined"
          icon="eye-outline"
          title={t('publish.preview')}
          className="grow"
          onPress={() => router.push(`/pro/${profile.id}`)}
        />
      </View>
    </>
  );
}

export function PublishCard({ profile, form }) {
  const { t } = useTranslation('editor');
  const [asking, setAsking] = useState(false);
  const { published } = form.values;
  return (
    <>
      <Card className="gap-3">
        {profile?.takenDown && <Notice tone="danger" text={t('publish.takenDown')} />}
        <SwitchRow
          icon={published ? 'globe' : 'eye-off'}
          title={t('publish.title')}
          text={t(published ? 'publish.on' : 'publish.off')}
          value={published}
          disabled={form.saving || (profile?.takenDown && !published)}
          onChange={form.setPublished}
        />
        {profile && <PublicLink profile={profile} />}
      </Card>
      {published && (
        <SettingsRow
          icon="qr-code"
          title={t('recommendations:ask.title')}
          text={t('publish.askHint')}
          onPress={() => setAsking(true)}
        />
      )}
      {profile?.published && <MailOffer reason="clients" />}
      {asking && <AskForRecommendation slug={profile.slug} onClose={() => setAsking(false)} />}
    </>
  );
}
