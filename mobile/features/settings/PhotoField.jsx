import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Icon, Tappable } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { usePhotoUpload } from '#mobile/features/media/usePhotoUpload';
import { errorMessage } from '#mobile/platform/api-error';
import { useMe } from '#mobile/platform/session';
import { changeMe } from './account';

/** The user's photo. A change is saved at once. */
export function PhotoField({ size = 96 }) {
  const { t } = useTranslation('settings');
  const { displayName, photoUrl } = useMe();
  const upload = usePhotoUpload();
  const saving = useMutation({ mutationFn: (photoId) => changeMe({ photoId }) });
  const busy = upload.uploading || saving.isPending;

  async function choose() {
    const media = await upload.choose();
    if (media) saving.mutate(media.id);
  }

  return (
    <View className="items-center gap-3">
      {photoUrl ? (
        <Avatar size={size} name={displayName} photoUrl={photoUrl} />
      ) : (
        <Tappable
          label={t('photo.add')}
          disabled={busy || upload.denied}
          onPress={choose}
          style={{ width: size, height: size }}
          className="items-center justify-center rounded-full border-2 border-dashed border-brand bg-tint"
        >
          <Icon name="camera-outline" size={size / 3} tone="brand" />
        </Tappable>
      )}
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          small
          variant="tinted"
          title={t(photoUrl ? 'photo.change' : 'photo.choose')}
          loading={busy}
          disabled={upload.denied}
          onPress={choose}
        />
        {photoUrl && (
          <Button
            small
            variant="grey"
            title={t('photo.remove')}
            disabled={busy}
            onPress={() => saving.mutate(null)}
          />
        )}
      </View>
      <FieldError message={upload.error ?? (saving.error && errorMessage(saving.error))} />
    </View>
  );
}
