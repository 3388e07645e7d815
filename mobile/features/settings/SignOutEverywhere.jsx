import { useTranslation } from 'react-i18next';
import { SettingsRow } from '#mobile/components';
import { api } from '#mobile/platform/api';
import { confirm } from '#mobile/platform/dialog';
import { confirmLosingUnsent, endSession, useMe } from '#mobile/platform/session';
import { toastError } from '#mobile/platform/toast';

export function SignOutEverywhere() {
  const { t } = useTranslation('settings', { keyPrefix: 'signOutEverywhere' });
  const accountId = useMe().id;

  async function signOutEverywhere() {
    const isSure = await confirm({
      title: t('question'),
      message: t('warning'),
      confirmLabel: t('confirm'),
      destructive: true,
    });
    if (!isSure || !(await confirmLosingUnsent())) return;
    // Unlike signing out here, this is only true once the server has answered.
    await api.post('/auth/sign-out-everywhere').then(() => endSession({ accountId }), toastError);
  }

  return (
    <SettingsRow
      danger
      icon="phone-portrait"
      title={t('title')}
      text={t('text')}
      onPress={signOutEverywhere}
    />
  );
}
