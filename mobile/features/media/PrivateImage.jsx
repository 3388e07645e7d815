import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#mobile/components';
import { useAccount } from '#mobile/platform/session';
import { downloadMedia } from '#mobile/platform/transfers';

/** Fills its parent with the picture at a query's address, over an icon that shows until then. */
export function QueriedImage({ query, label, contentFit = 'cover' }) {
  return (
    <View style={StyleSheet.absoluteFill} className="items-center justify-center">
      {query.data ? (
        <Image
          source={query.data}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit={contentFit}
          // Signing out erases our own copy, but would not reach the image library's.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={query.isError ? 'cloud-offline-outline' : 'image-outline'} size={32} />
      )}
    </View>
  );
}

/** A photo that opens only with the viewer's token. */
export function PrivateImage({ media, thumbnail = false, ...props }) {
  const account = useAccount();
  const query = useQuery({
    queryKey: ['media', media.id, { thumbnail }],
    queryFn: () => downloadMedia(account, media, { thumbnail }),
  });
  return <QueriedImage query={query} {...props} />;
}
