import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Icon, Tappable } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { usePhotoUpload } from '#mobile/features/media/usePhotoUpload';
import { errorMessage } from '#mobile/platform/api-error';
import { useMe } from '#mobile/platform/session';
import { changeMe } from './account';

/** `onChange` gets the uploaded Media record, or null for no photo. */
export function PhotoChoice({ photoUrl, size = 96, saving = false, error, onChange }) {
  const { t } = useTranslation('settings');
  const { displayName } = useMe();
  const upload = usePhotoUpload();
  const busy = upload.uploading || saving;

  async function choose() {
    const media = await upload.choose();
    if (media) onChange(media);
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
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <FieldError message={upload.error ?? error} />
    </View>
  );
}

/** The user's photo. A change is saved at once. */
export function PhotoField({ size }) {
  const saving = useMutation({ mutationFn: (media) => changeMe({ photoId: media?.id ?? null }) });
  return (
    <PhotoChoice
      size={size}
      photoUrl={useMe().photoUrl}
      saving={saving.isPending}
      error={saving.error && errorMessage(saving.error)}
      onChange={saving.mutate}
    />
  );
}
