import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { limits } from '#rules/limits.js';
import { Button, Card, ErrorNotice, Facts, Notice, Screen } from '#mobile/components';
import { api } from '#mobile/platform/api';
import { confirm } from '#mobile/platform/dialog';
import { confirmLosingUnsent, endSession, useMe } from '#mobile/platform/session';

const icons = { hidden: 'eye-off', erased: 'trash', chats: 'chatbubbles' };

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const me = useMe();
  const deletion = useMutation({
    mutationFn: async () => endSession({ deletion: await api.delete('/me'), accountId: me.id }),
  });

  async function request() {
    const agreed = await confirm({
      title: t('delete.question'),
      message: t('delete.warning'),
      confirmLabel: t('delete.confirm'),
      destructive: true,
    });
    if (agreed && (await confirmLosingUnsent())) deletion.mutate();
  }

  return (
    <Screen scroll back title={t('delete.title')}>
      <Card className="gap-5">
        <Facts prefix="settings:delete" icons={icons} values={{ days: limits.erasureDays }} />
      </Card>
      {me.professionalId && <Notice tone="warning" icon="card" text={t('delete.subscription')} />}
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        title={t('delete.action')}
        loading={deletion.isPending}
        onPress={request}
      />
    </Screen>
  );
}
