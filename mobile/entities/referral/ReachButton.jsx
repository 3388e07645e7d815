import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button } from '#mobile/components';
import { call } from '#mobile/platform/call';
import { toastError } from '#mobile/platform/toast';

/** Call, or without a number, the website. */
export function ReachButton({ referral: { name, phone, website }, onReach, ...props }) {
  const { t } = useTranslation('referrals');
  const way = phone ? 'call' : 'website';

  function reach() {
    onReach?.();
    return phone ? call(phone) : Linking.openURL(website).catch(toastError);
  }

  return (
    <Button
      small
      icon={phone ? 'call' : 'globe-outline'}
      title={t(`reach.${way}`)}
      label={t(`reach.${way}Name`, { name })}
      onPress={reach}
      {...props}
    />
  );
}
