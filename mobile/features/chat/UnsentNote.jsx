import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { useAccount } from '#mobile/platform/session';
import { toastError } from '#mobile/platform/toast';
import { removeQueued, useUploads } from './sending';

function UploadProgress({ progress }) {
  const { t } = useTranslation('chat');
  const percent = Math.round(progress * 100);
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={t('uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 w-24 overflow-hidden rounded-full bg-line"
      >
        <View className="h-full bg-brand" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption">{t('percent', { percent })}</Text>
    </>
  );
}

/** Under a queued message: why it was refused or waits, and how far its file has got. */
export function UnsentNote({ payload, refusal, delay }) {
  const { t } = useTranslation();
  const account = useAccount();
  const upload = useUploads((uploads) => uploads[payload.id]);
  const remove = () => removeQueued(account, payload).catch(toastError);

  if (refusal) {
    return (
      <View className="max-w-[80%] items-end self-end pt-1">
        <FieldError message={refusal.message} />
        <View className="flex-row">
          <Button small variant="plain" title={t('remove')} onPress={remove} />
          <Button
            small
            variant="plain"
            title={t('retry')}
            onPress={() => account.outbox.retry(payload.id)}
          />
        </View>
      </View>
    );
  }
  // Once its file is up, a message may have arrived already and can't be called back.
  const canCancel = payload.file && !upload?.mediaId;
  return (
    <View className="max-w-[80%] items-end self-end">
      {delay ? (
        <Text role="status" variant="caption" tone="warning" className="pt-1">
          {delay} {t('chat:retrying')}
        </Text>
      ) : null}
      {canCancel ? (
        <View className="flex-row items-center gap-2">
          {upload && <UploadProgress progress={upload.progress} />}
          <Button small variant="plain" title={t('cancel')} onPress={remove} />
        </View>
      ) : null}
    </View>
  );
}
