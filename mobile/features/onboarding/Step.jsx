import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { Button, IconButton, Screen, Text, Wordmark } from '#mobile/components';
import { ProgressBar } from '#mobile/components/ProgressBar';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { signOut } from '#mobile/platform/session';

function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

/** One topic under the progress bar. `next` holds the props of the Continue button. */
export function Step({ topic, number, total, onBack, next, children }) {
  const { t } = useTranslation('onboarding');
  useAndroidBack(onBack);
  const isNarrow = useNarrow();
  const leave = { label: t('settings:signOut'), onPress: () => signOut() };
  return (
    <Screen
      scroll
      title={<Wordmark />}
      actions={
        isNarrow ? (
          <IconButton icon="log-out-outline" {...leave} />
        ) : (
          <Button small variant="plain" title={leave.label} {...leave} />
        )
      }
      footer={
        <View className="flex-row gap-3">
          {onBack && <Button variant="outlined" title={t('common:back')} onPress={onBack} />}
          <Button title={t('common:continue')} className="flex-1" {...next} />
        </View>
      }
    >
      <ProgressBar label={t('progress', { number, total })} number={number} total={total} />
      <View className="gap-1 py-3">
        <Text variant="title">{t(`${topic}.title`)}</Text>
        <Text tone="secondary">{t(`${topic}.text`)}</Text>
      </View>
      {children}
    </Screen>
  );
}
