import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '#rules/limits.js';
import { Badge, Button, Notice, Tappable, Text } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { PrivateImage } from '#mobile/features/media/PrivateImage';
import { usePhotoUpload } from '#mobile/features/media/usePhotoUpload';
import { useWide } from '#mobile/hooks/useWide';
import { errorMessage } from '#mobile/platform/api-error';
import { EditorCard } from './EditorCard';
import { ImageSheet } from './ImageSheet';
import { useAddImage } from './queries';

function Tile({ image, position, onPress }) {
  const { t } = useTranslation('editor');
  const wide = useWide();
  const mark = (image.hidden && t('gallery.hidden')) || (position === 0 && t('gallery.cover'));
  const label = [t('gallery.image', { number: position + 1 }), mark].filter(Boolean).join(', ');
  return (
    <View className={`p-1 ${wide ? 'w-1/5' : 'w-1/3'}`}>
      <Tappable
        label={label}
        onPress={onPress}
        className="aspect-square justify-end overflow-hidden rounded-control bg-fill"
      >
        <View aria-hidden className={`absolute inset-0 ${image.hidden ? 'opacity-30' : ''}`}>
          <PrivateImage thumbnail media={image} label="" />
        </View>
        {mark && (
          <Badge
            icon={image.hidden ? 'eye-off' : 'star'}
            tone={image.hidden ? 'warning' : 'onPill'}
            className="m-1.5 self-start"
          >
            {mark}
          </Badge>
        )}
      </Tappable>
    </View>
  );
}

function AddImage() {
  const { t } = useTranslation('editor');
  const upload = usePhotoUpload();
  const adding = useAddImage();

  async function add() {
    adding.reset();
    const media = await upload.choose();
    if (media) adding.mutate(media.id);
  }

  return (
    <>
      <FieldError message={upload.error ?? (adding.error && errorMessage(adding.error))} />
      <Button
        small
        variant="tinted"
        icon="add"
        title={t('gallery.add')}
        disabled={upload.denied}
        loading={upload.uploading || adding.isPending}
        onPress={add}
      />
    </>
  );
}

/** Unlike the rest of the editor, each change here is saved at once. */
export function GalleryCard({ profile }) {
  const { t } = useTranslation('editor');
  const [openId, setOpenId] = useState(null);
  if (!profile) {
    return (
      <EditorCard title={t('gallery.title')}>
        <Text variant="secondary">{t('gallery.saveFirst')}</Text>
      </EditorCard>
    );
  }

  const { gallery, tier } = profile;
  const max = limits.galleryImages[tier];
  const hiddenCount = gallery.filter((image) => image.hidden).length;
  const openPosition = gallery.findIndex((image) => image.id === openId);
  return (
    <EditorCard title={t('gallery.title')} count={gallery.length} max={max}>
      {gallery.length === 0 ? (
        <Text variant="secondary">{t('gallery.empty')}</Text>
      ) : (
        <View className="-m-1 flex-row flex-wrap">
          {gallery.map((image, position) => (
            <Tile
              key={image.id}
              image={image}
              position={position}
              onPress={() => setOpenId(image.id)}
            />
          ))}
        </View>
      )}
      {gallery.length < max && <AddImage />}
      {gallery.length === max && <Notice text={t(`gallery.full.${tier}`, limits.galleryImages)} />}
      {hiddenCount > 0 && (
        <Notice tone="warning" icon="eye-off" text={t('gallery.lapsed', { count: hiddenCount })} />
      )}
      {openPosition >= 0 && (
        <ImageSheet profile={profile} position={openPosition} onClose={() => setOpenId(null)} />
      )}
    </EditorCard>
  );
}
