import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice, Sheet, Text } from '#mobile/components';
import { PrivateImage } from '#mobile/features/media/PrivateImage';
import { confirm } from '#mobile/platform/dialog';
import { useMoveImage, useRemoveImage } from './queries';

export function ImageSheet({ profile, position, onClose }) {
  const { t } = useTranslation('editor');
  const moving = useMoveImage();
  const removing = useRemoveImage();
  const image = profile.gallery[position];
  const last = profile.gallery.length - 1;
  const title = t('gallery.image', { number: position + 1 });
  const error = removing.error ?? moving.error;

  const moveButton = (name, icon, target) => (
    <Button
      small
      variant="tinted"
      icon={icon}
      title={t(`gallery.${name}`)}
      className="grow"
      disabled={moving.isPending || target === position}
      onPress={() => moving.mutate({ mediaId: image.id, position: target })}
    />
  );

  async function remove() {
    const question = { title: t('gallery.removeQuestion'), confirmLabel: t('common:remove') };
    if (await confirm({ ...question, destructive: true })) removing.mutate(image.id);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="h-60 overflow-hidden rounded-card bg-fill">
        <PrivateImage media={image} label={title} contentFit="contain" />
      </View>
      <ErrorNotice error={error} />
      {profile.tier === 'plus' ? (
        <View className="flex-row flex-wrap gap-2">
          {moveButton('earlier', 'arrow-back', Math.max(0, position - 1))}
          {moveButton('later', 'arrow-forward', Math.min(last, position + 1))}
          {moveButton('makeCover', 'star', 0)}
        </View>
      ) : (
        <Text variant="secondary">{t('gallery.orderNeedsPlus')}</Text>
      )}
      <Button
        variant="dangerTinted"
        icon="trash-outline"
        title={t('gallery.remove')}
        loading={removing.isPending}
        onPress={remove}
      />
    </Sheet>
  );
}
