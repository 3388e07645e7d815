import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Fact, Screen, Wordmark } from '#mobile/components';
import { formatDate } from '#mobile/platform/dates';
import { endSession, useSession } from '#mobile/platform/session';

export function DeletionStatusScreen() {
  const { t } = useTranslation('sign-in', { keyPrefix: 'deletion' });
  const deletion = useSession((session) => session.deletion);
  if (!deletion) return null;
  return (
    <Screen scroll title={<Wordmark />}>
      <EmptyState icon="hourglass" title={t('title')} text={t('text')} />
      <Card className="gap-4">
        <Fact
          icon="checkmark"
          tone="success"
          title={t('hidden.title', { date: formatDate(deletion.deletionRequestedAt) })}
          text={t('hidden.text')}
        />
        <Fact
          icon="time"
          tone="warning"
          title={t('erased.title', { date: formatDate(deletion.erasedBy) })}
          text={t('erased.text')}
        />
      </Card>
      <Button variant="outlined" title={t('leave')} onPress={() => endSession()} />
    </Screen>
  );
}
