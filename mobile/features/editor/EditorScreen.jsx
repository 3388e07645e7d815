import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '#rules/limits.js';
import {
  Button,
  confirmDiscard,
  Notice,
  QueryState,
  RefetchNotice,
  Screen,
  SettingsRow,
  Text,
} from '#mobile/components';
import { hasUsableData } from '#mobile/components/QueryState';
import { ClaimNotices } from '#mobile/features/referrals/ClaimNotices';
import { formatDate } from '#mobile/platform/dates';
import { AboutCard } from './AboutCard';
import { AreaCard } from './AreaCard';
import { ConflictSheet } from './ConflictSheet';
import { GalleryCard } from './GalleryCard';
import { LinksCard, NumberCard } from './LinksCard';
import { PublishCard } from './PublishCard';
import { useOwnProfile } from './queries';
import { ServicesCard } from './ServicesCard';
import { useLeaveGuard } from './useLeaveGuard';
import { useProfileForm } from './useProfileForm';

function PlanRow({ profile }) {
  const { t } = useTranslation('editor');
  const wording =
    profile.tier === 'plus'
      ? {
          title: t('plan.plus'),
          text: t('plan.until', { date: formatDate(profile.tierExpiresAt) }),
        }
      : { title: t('plan.upgrade'), text: t('plan.upgradeHint', limits.galleryImages) };
  return <SettingsRow icon="star" {...wording} onPress={() => router.push('/plans')} />;
}

// The field at fault may be scrolled out of sight, so the bar names it.
function useSaveProblem(form) {
  const { t } = useTranslation('editor');
  const [[field, message] = []] = Object.entries(form.errors);
  return field ? `${t(`fields.${field}`)}: ${message}` : form.failure;
}

function SaveBar({ form, problem }) {
  const { t } = useTranslation('editor');
  const discard = async () => (await confirmDiscard()) && form.discard();
  return (
    <>
      {problem && <Notice tone="danger" text={problem} />}
      {form.unsaved && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outlined"
            title={t('discard')}
            disabled={form.saving}
            onPress={discard}
          />
          <Button title={t('save')} className="grow" loading={form.saving} onPress={form.save} />
        </View>
      )}
    </>
  );
}

function Editor({ query }) {
  const { t } = useTranslation('editor');
  const profile = query.data;
  const form = useProfileForm(profile);
  const problem = useSaveProblem(form);
  useLeaveGuard(form);
  return (
    <Screen
      scroll
      back
      title={t('title')}
      updatedAt={query.dataUpdatedAt}
      footer={(form.unsaved || problem) && <SaveBar form={form} problem={problem} />}
    >
      <RefetchNotice query={query} />
      {!profile && (
        <Text variant="secondary" className="px-1">
          {t('intro')}
        </Text>
      )}
      <ClaimNotices profile={profile} form={form} />
      <PublishCard profile={profile} form={form} />
      <AboutCard form={form} />
      <NumberCard form={form} />
      <ServicesCard form={form} />
      <GalleryCard profile={profile} />
      {profile && <PlanRow profile={profile} />}
      <LinksCard form={form} />
      <AreaCard form={form} />
      {form.conflicts.length > 0 && <ConflictSheet form={form} />}
    </Screen>
  );
}

export function EditorScreen() {
  const { t } = useTranslation('editor');
  const query = useOwnProfile();
  if (hasUsableData(query)) return <Editor query={query} />;
  return (
    <Screen scroll back title={t('title')}>
      <QueryState query={query} />
    </Screen>
  );
}
