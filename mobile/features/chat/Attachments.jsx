import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { typeOfMime } from '#rules/attachments.js';
import { IconButton, IconDisc, Sheet, Tappable, Text } from '#mobile/components';
import { PrivateImage, QueriedImage } from '#mobile/features/media/PrivateImage';
import { useColors } from '#mobile/hooks/useColors';
import { findUnsent, openFile, opensApartFromSharing, shareFile } from '#mobile/platform/files';
import { useAccount } from '#mobile/platform/session';
import { toastError } from '#mobile/platform/toast';
import { downloadMedia } from '#mobile/platform/transfers';
import { formatSize } from './wording';

const WIDTH = 232;
const frame = 'max-w-full overflow-hidden rounded-[14px] bg-card';

function useHandOver(media, handOver) {
  const account = useAccount();
  return useMutation({
    mutationFn: async () => handOver(await downloadMedia(account, media), media),
    onError: toastError,
  });
}

export function DocumentAttachment({ message: { media, unsent } }) {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const open = useHandOver(media, openFile);
  const share = useHandOver(media, shareFile);
  const Surface = unsent ? View : Tappable;
  return (
    <View style={{ width: WIDTH }} className={`${frame} flex-row items-center`}>
      <Surface
        {...(!unsent && {
          label: t('openFile', { name: media.name }),
          onPress: () => open.mutate(),
          disabled: open.isPending,
        })}
        className="flex-1 flex-row items-center gap-3 p-3"
      >
        {open.isPending ? (
          <ActivityIndicator color={colors.brand} style={{ width: 40, height: 40 }} />
        ) : (
          <IconDisc name="document-text" size={40} />
        )}
        <View className="flex-1">
          <Text variant="label" tone="heading" numberOfLines={2}>
            {media.name}
          </Text>
          <Text variant="caption">
            {typeOfMime(media.mime).extensions[0].toUpperCase()} · {formatSize(media.sizeBytes)}
          </Text>
        </View>
      </Surface>{' '}
      {opensApartFromSharing && !unsent && (
        <IconButton
          variant="plain"
          icon="share-social-outline"
          label={t('shareFile', { name: media.name })}
          disabled={share.isPending}
          onPress={() => share.mutate()}
        />
      )}
    </View>
  );
}

function UnsentPhoto({ id }) {
  const { t } = useTranslation('chat');
  const account = useAccount();
  const query = useQuery({
    queryKey: ['unsent-file', id],
    queryFn: () => findUnsent(account.id, id),
    gcTime: 0,
  });
  return (
    <View style={{ width: WIDTH, aspectRatio: 4 / 3 }} className={frame}>
      <QueriedImage query={query} label={t('summary.photo')} />
    </View>
  );
}

function PhotoSheet({ media, onClose }) {
  const { t } = useTranslation('chat');
  const share = useHandOver(media, shareFile);
  const save = (
    <IconButton
      icon="download-outline"
      label={t('savePhoto')}
      disabled={share.isPending}
      onPress={() => share.mutate()}
    />
  );
  return (
    <Sheet tall scroll={false} title={t('summary.photo')} action={save} onClose={onClose}>
      <PrivateImage media={media} label={media.name} contentFit="contain" />
    </Sheet>
  );
}

export function PhotoAttachment({ message: { id, media, unsent } }) {
  const { t } = useTranslation('chat');
  const [enlarged, setEnlarged] = useState(false);
  if (unsent) return <UnsentPhoto id={id} />;
  // Panoramas and long screenshots are cropped here, and whole when opened.
  const aspectRatio = Math.min(2, Math.max(3 / 4, media.width / media.height));
  return (
    <>
      <Tappable
        label={t('openPhoto')}
        onPress={() => setEnlarged(true)}
        style={{ width: WIDTH, aspectRatio }}
        className={frame}
      >
        <PrivateImage media={media} thumbnail label="" />
      </Tappable>
      {enlarged && <PhotoSheet media={media} onClose={() => setEnlarged(false)} />}
    </>
  );
}
