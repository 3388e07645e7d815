import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card, Screen, SwitchRow, Text } from '#mobile/components';
import { kindIcons } from '#mobile/features/notifications/kind-icons';
import { useMe } from '#mobile/platform/session';
import { toastError } from '#mobile/platform/toast';
import { changeMe } from './account';

function NotificationSwitch({ kind }) {
  const { t } = useTranslation('settings', { keyPrefix: `notifications.${kind}` });
  const saved = useMe().notifications[kind];
  const change = useMutation({
    mutationFn: (on) => changeMe({ notifications: { [kind]: on } }),
    // Quick taps then reach the server in the order in which they were made.
    scope: { id: 'notifications' },
    onError: toastError,
  });
  return (
    <SwitchRow
      icon={kindIcons[kind]}
      title={t('title')}
      text={t('text')}
      value={change.isPending ? change.variables : saved}
      onChange={(on) => change.mutate(on)}
    />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen scroll back title={t('notifications.title')}>
      <Card className="gap-3">
        {Object.keys(kindIcons).map((kind) => (
          <NotificationSwitch key={kind} kind={kind} />
        ))}
      </Card>
      <Text variant="secondary" className="px-1">
        {t('notifications.note')}
      </Text>
    </Screen>
  );
}
