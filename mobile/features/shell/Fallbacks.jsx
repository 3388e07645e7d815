import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Screen } from '#mobile/components';

export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="bandage"
        title={t('crash.title')}
        text={t('crash.text')}
        action={{ title: t('retry'), icon: 'refresh', onPress: retry }}
      />
    </View>
  );
}

export function MissingScreen() {
  const { t } = useTranslation();
  return (
    <Screen back>
      <EmptyState
        icon="compass"
        title={t('missing.title')}
        text={t('missing.text')}
        action={{ title: t('missing.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
