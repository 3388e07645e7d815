import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '#rules/tokens.js';
import { useBottomSpace } from '#mobile/hooks/useBottomSpace';
import { clampZoom } from './camera';
import { MapButton } from './MapButton';

const ROOM_FOR_ZOOM_BUTTONS = 300;
// A mini card, and enough above it to see where its pin is.
const ROOM_FOR_A_CARD = 380;

function MeasuredMap({ size, covered, fit, fitKey, hasButtons, children }) {
  const { t } = useTranslation('map');
  const fitted = () => fit(size, covered);
  // The target is where the map was last sent; the camera is where the user has taken it since.
  const [{ target, camera }, setPosition] = useState(() => ({
    target: { ...fitted(), move: 0 },
    camera: fitted(),
  }));
  const moveTo = (next) =>
    setPosition({ target: { ...next, move: target.move + 1 }, camera: next });
  const onCameraChange = (next) => setPosition((position) => ({ ...position, camera: next }));
  const zoomBy = (steps) => moveTo({ ...camera, zoom: clampZoom(camera.zoom + steps) });

  const [fittedKey, setFittedKey] = useState(fitKey);
  if (fitKey !== fittedKey) {
    setFittedKey(fitKey);
    moveTo(fitted());
  }

  return (
    <>
      {children({ size, covered, target, camera, moveTo, onCameraChange })}
      {hasButtons && (
        <View
          pointerEvents="box-none"
          className="absolute right-3 gap-2"
          style={{ top: covered.top + 12 }}
        >
          <MapButton icon="scan-outline" label={t('recentre')} onPress={() => moveTo(fitted())} />
          {size.height - covered.top - covered.bottom >= ROOM_FOR_ZOOM_BUTTONS && (
            <>
              <MapButton repeatable icon="add" label={t('zoomIn')} onPress={() => zoomBy(1)} />
              <MapButton repeatable icon="remove" label={t('zoomOut')} onPress={() => zoomBy(-1)} />
            </>
          )}
        </View>
      )}
    </>
  );
}

/**
 * Holds a map's size, camera and buttons, and calls `children(view)`. The camera goes to
 * `fit(size, covered)` at first, on Recentre, and whenever `fitKey` changes.
 *
 * Without `controls` the map is a card. With them, or with null, it fills the screen: they and the
 * tab bar float over it, and `covered` says how far. On a short screen they give way to `needsRoom`.
 */
export function MapFrame({ controls, needsRoom = false, ...props }) {
  const { t } = useTranslation('map');
  const [size, setSize] = useState(null);
  const [controlsHeight, setControlsHeight] = useState(0);
  const isFull = controls !== undefined;
  const tabBarTop = useBottomSpace() - layout.gutter;
  const bottom = isFull ? tabBarTop : 0;
  const givesWay = needsRoom && size?.height - controlsHeight - bottom < ROOM_FOR_A_CARD;
  const top = controls && !givesWay ? controlsHeight : 0;
  const covered = useMemo(() => ({ top, bottom }), [top, bottom]);

  // On the web, a screen that lies under another measures nothing.
  const measuring =
    (keep) =>
    ({ nativeEvent }) => {
      const { width, height } = nativeEvent.layout;
      if (width > 0 && height > 0) keep({ width, height });
    };

  return (
    <View
      className={`flex-1 overflow-hidden border-line bg-land ${isFull ? 'border-t' : 'rounded-card border'}`}
    >
      {controls && !givesWay ? (
        <View
          pointerEvents="box-none"
          testID="map-controls"
          onLayout={measuring(({ height }) => setControlsHeight(height))}
          className="absolute inset-x-0 top-0 z-10 px-4 pt-2"
        >
          {controls}
        </View>
      ) : null}
      <View role="region" aria-label={t('label')} onLayout={measuring(setSize)} className="flex-1">
        {size && (!controls || controlsHeight > 0) && (
          <MeasuredMap size={size} covered={covered} hasButtons={!givesWay} {...props} />
        )}
      </View>
    </View>
  );
}
