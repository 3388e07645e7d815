import { useTranslation } from 'react-i18next';
import { notificationKinds } from '#rules/input/account.js';
import { Card, Screen, Text } from '#mobile/components';
import { kindIcons } from '#mobile/features/notifications/kind-icons';
import { useMe } from '#mobile/platform/session';
import { AccountSwitch } from './AccountSwitch';
import { MailSwitch } from './MailNotices';

function NotificationSwitch({ kind }) {
  const { t } = useTranslation('settings', { keyPrefix: `notifications.${kind}` });
  return (
    <AccountSwitch
      icon={kindIcons[kind]}
      title={t('title')}
      text={t('text')}
      saved={useMe().notifications[kind]}
      changes={(on) => ({ notifications: { [kind]: on } })}
    />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen scroll back title={t('notifications.title')}>
      <Card className="gap-3">
        {notificationKinds.map((kind) => (
          <NotificationSwitch key={kind} kind={kind} />
        ))}
      </Card>
      <MailSwitch />
      <Text variant="secondary" className="px-1">
        {t('notifications.note')}
      </Text>
    </Screen>
  );
}
