import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, Tappable } from '#mobile/components';
import { GalleryImage } from './GalleryImage';
import { GalleryViewer } from './GalleryViewer';

export function Gallery({ photos, isPublic, canReport }) {
  const { t } = useTranslation('profile');
  const [openedAt, setOpenedAt] = useState(null);
  return (
    <>
      <ChipRow>
        {photos.map((photo, position) => (
          <Tappable
            key={photo.id}
            label={t('gallery.position', { number: position + 1, total: photos.length })}
            onPress={() => setOpenedAt(position)}
            className="h-32 w-32 overflow-hidden rounded-control bg-fill"
          >
            <GalleryImage thumbnail photo={photo} isPublic={isPublic} />
          </Tappable>
        ))}
      </ChipRow>
      {openedAt !== null && (
        <GalleryViewer
          photos={photos}
          isPublic={isPublic}
          canReport={canReport}
          startAt={openedAt}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}
