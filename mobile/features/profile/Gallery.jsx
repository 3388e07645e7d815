import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Tappable } from '#mobile/components';
import { WorkPhoto } from '#mobile/entities/professional/WorkPhoto';
import { GalleryImage } from './GalleryImage';
import { GalleryViewer } from './GalleryViewer';

const SHOWN = 3;

const Frame = ({ children }) => (
  <View className="px-2 pt-2">
    <View className="aspect-[2/1] max-h-64 w-full flex-row gap-1 overflow-hidden rounded-control">
      {children}
    </View>
  </View>
);

/** The work: the cover beside the next two photos. Until they are known, the card's picture. */
export function Gallery({ professional, canReport }) {
  const { t } = useTranslation('profile');
  const [openedAt, setOpenedAt] = useState(null);
  const { gallery: photos, published, workPhotoUrl } = professional;
  if (!photos && workPhotoUrl) {
    return (
      <Frame>
        <WorkPhoto professional={professional} className="flex-1" />
      </Frame>
    );
  }
  if (!photos?.length) return null;

  const [cover, ...beside] = photos.slice(0, SHOWN).map((photo, position) => (
    <Tappable
      key={photo.id}
      label={t('gallery.position', { number: position + 1, total: photos.length })}
      onPress={() => setOpenedAt(position)}
      className="flex-1 bg-fill"
    >
      <GalleryImage thumbnail photo={photo} isPublic={published} />
    </Tappable>
  ));
  return (
    <>
      <Frame>
        <View className={beside.length > 1 ? 'flex-[2]' : 'flex-1'}>{cover}</View>
        {beside.length > 0 && <View className="flex-1 gap-1">{beside}</View>}
        {photos.length > SHOWN && (
          <View aria-hidden pointerEvents="none" className="absolute bottom-1.5 right-1.5">
            <Badge icon="images">{`+${photos.length - SHOWN}`}</Badge>
          </View>
        )}
      </Frame>
      {openedAt !== null && (
        <GalleryViewer
          photos={photos}
          isPublic={published}
          canReport={canReport}
          startAt={openedAt}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}
