import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '#mobile/platform/server-address';

/** A public photo that fills its parent. What lies beneath shows while it loads, and offline. */
export function CoverPhoto({ url }) {
  return (
    <Image
      source={absoluteUrl(url)}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
