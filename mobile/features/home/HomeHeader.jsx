import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Header, IconButton, Tappable, Wordmark } from '#mobile/components';
import { useWide } from '#mobile/hooks/useWide';
import { useMe } from '#mobile/platform/session';
import { AddMenu } from './AddMenu';

function OwnProfileButton({ me: { professionalId, displayName, photoUrl } }) {
  const { t } = useTranslation('home');
  return (
    <Tappable
      label={t('ownProfile')}
      onPress={() => router.push(`/pro/${professionalId}`)}
      className="h-touch w-touch items-center justify-center rounded-full border-2 border-brand"
    >
      <Avatar size={36} name={displayName} photoUrl={photoUrl} />
    </Tappable>
  );
}

/** The wordmark and Home's round buttons. A professional's own face leads to their profile. */
export function HomeHeader({ isNarrow, mapToggle }) {
  const { t } = useTranslation('home');
  const me = useMe();
  const wide = useWide();
  const isCrowded = isNarrow || Boolean(me.professionalId && mapToggle);
  // The sidebar shows the wordmark already.
  const title = wide ? t('title') : <Wordmark small={isCrowded} role="heading" aria-level={1} />;
  const actions = (
    <>
      {mapToggle}
      <AddMenu />
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => router.push('/settings')}
      />
      {me.professionalId && <OwnProfileButton me={me} />}
    </>
  );
  return <Header title={title} actions={actions} />;
}
