import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clampZoom } from './camera';
import { MapButton } from './MapButton';

const ROOM_FOR_ZOOM_BUTTONS = 240;

function MeasuredMap({ size, fit, fitKey, children }) {
  const { t } = useTranslation('map');
  // The target is where the map was last sent; the camera is where the user has taken it since.
  const [{ target, camera }, setPosition] = useState(() => ({
    target: { ...fit(size), move: 0 },
    camera: fit(size),
  }));
  const moveTo = (next) =>
    setPosition({ target: { ...next, move: target.move + 1 }, camera: next });
  const onCameraChange = (next) => setPosition((position) => ({ ...position, camera: next }));
  const zoomBy = (steps) => moveTo({ ...camera, zoom: clampZoom(camera.zoom + steps) });

  const [fittedKey, setFittedKey] = useState(fitKey);
  if (fitKey !== fittedKey) {
    setFittedKey(fitKey);
    moveTo(fit(size));
  }

  return (
    <>
      {children({ size, target, camera, moveTo, onCameraChange })}
      <View pointerEvents="box-none" className="absolute right-3 top-3 gap-2">
        <MapButton icon="scan-outline" label={t('recentre')} onPress={() => moveTo(fit(size))} />
        {size.height >= ROOM_FOR_ZOOM_BUTTONS && (
          <>
            <MapButton repeatable icon="add" label={t('zoomIn')} onPress={() => zoomBy(1)} />
            <MapButton repeatable icon="remove" label={t('zoomOut')} onPress={() => zoomBy(-1)} />
          </>
        )}
      </View>
    </>
  );
}

/**
 * Holds a map's size, camera and buttons, and calls `children(view)`. The camera goes to
 * `fit(size)` at first, on Recentre, and whenever `fitKey` changes.
 */
export function MapFrame(props) {
  const { t } = useTranslation('map');
  const [size, setSize] = useState(null);

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // On the web, a screen that lies under another measures nothing.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View className="flex-1 overflow-hidden rounded-card border border-line bg-land">
      <View role="region" aria-label={t('label')} onLayout={measure} className="flex-1">
        {size && <MeasuredMap size={size} {...props} />}
      </View>
    </View>
  );
}
