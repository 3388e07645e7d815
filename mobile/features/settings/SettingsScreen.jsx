import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  IconDisc,
  LegalLinks,
  Screen,
  SectionLabel,
  SettingsRow,
  Text,
} from '#mobile/components';
import { LanguageSheet } from '#mobile/features/language/LanguageSheet';
import { useCanVerifyPhone } from '#mobile/hooks/useConfig';
import { languageNames } from '#mobile/platform/i18n';
import { signOut, useMe } from '#mobile/platform/session';
import { AccountSwitch } from './AccountSwitch';
import { PhoneSheet } from './PhoneSheet';
import { ProfileSheet } from './ProfileSheet';
import { SignOutEverywhere } from './SignOutEverywhere';

const sheets = { profile: ProfileSheet, phone: PhoneSheet, language: LanguageSheet };

const LinkRow = ({ to, ...props }) => <SettingsRow onPress={() => router.push(to)} {...props} />;

function OwnCard({ me, onPress }) {
  const { t } = useTranslation('settings');
  return (
    <Card
      label={`${me.displayName}, ${me.homeLabel}. ${t('profile.edit')}`}
      onPress={onPress}
      className="flex-row items-center gap-4"
    >
      <Avatar size={64} name={me.displayName} photoUrl={me.photoUrl} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {me.displayName}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {me.homeLabel}
        </Text>
      </View>
      <IconDisc name="pencil" />
    </Card>
  );
}

export function SettingsScreen() {
  const { t, i18n } = useTranslation('settings');
  const me = useMe();
  const [sheet, setSheet] = useState(null);
  const canVerifyPhone = useCanVerifyPhone();
  const OpenSheet = sheets[sheet];

  return (
    <Screen scroll back title={t('title')}>
      <OwnCard me={me} onPress={() => setSheet('profile')} />
      <LinkRow to="/my-recommendations" icon="thumbs-up" title={t('myRecommendations')} />
      <LinkRow
        to="/my-profile"
        icon="briefcase"
        title={t('professional.title')}
        text={me.professionalId ? undefined : t('professional.start')}
      />

      <SectionLabel>{t('sections.account')}</SectionLabel>
      {canVerifyPhone && (
        <SettingsRow
          icon="call"
          title={t('phone.title')}
          text={t(me.phoneVerified ? 'phone.verified' : 'phone.missing')}
          onPress={() => setSheet('phone')}
        />
      )}
      <LinkRow to="/settings/notifications" icon="notifications" title={t('notifications.title')} />
      <SettingsRow
        icon="language"
        title={t('language.title')}
        text={languageNames[i18n.language]}
        onPress={() => setSheet('language')}
      />

      <SectionLabel>{t('sections.privacy')}</SectionLabel>
      {me.phoneVerified && (
        <Card padded={false} className="px-4 py-1.5">
          <AccountSwitch
            icon="search"
            title={t('findable.title')}
            text={t('findable.text')}
            saved={me.findableByPhone ?? true}
            changes={(findableByPhone) => ({ findableByPhone })}
          />
        </Card>
      )}
      <LinkRow to="/settings/blocked" icon="ban" title={t('safety:blocked.title')} />
      <LinkRow to="/settings/delete" icon="trash" title={t('delete.action')} />

      <SectionLabel>{t('sections.app')}</SectionLabel>
      <LinkRow to="/settings/credits" icon="heart" title={t('credits.title')} />
      <SettingsRow danger icon="log-out" title={t('signOut')} onPress={() => signOut()} />
      <SignOutEverywhere />
      <LegalLinks />
      {OpenSheet && <OpenSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}
