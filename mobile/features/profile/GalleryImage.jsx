import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { PrivateImage } from '#mobile/features/media/PrivateImage';
import { absoluteUrl } from '#mobile/platform/server-address';

/** Fills its parent. The photos of an unpublished profile open only with their owner's token. */
export function GalleryImage({ photo, isPublic, thumbnail = false, label = '' }) {
  const contentFit = thumbnail ? 'cover' : 'contain';
  if (!isPublic)
    return (
      <PrivateImage media={photo} thumbnail={thumbnail} label={label} contentFit={contentFit} />
    );
  return (
    <Image
      source={absoluteUrl((thumbnail && photo.thumbnailUrl) || photo.url)}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
