import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '#mobile/components';
import { toKm } from '#rules/units.js';
import { localUnit, useDistanceText } from '#mobile/entities/place/useDistanceText';
import { useColors } from '#mobile/hooks/useColors';
import { boundsOf, lngNear, pointsPerKm } from './camera';
import { LeafletView } from './leaflet/LeafletView';
import { useScenery } from './queries';

const RING_STEPS = [1, 2, 5, 10, 25, 50, 100, 250, 500];
const SMALLEST_RING = 44;

const webView = { style: { flex: 1 }, scrollEnabled: false, nestedScrollEnabled: true };

function useRings(center, { camera, size }) {
  const distanceText = useDistanceText();
  const largest = Math.max(size.width, size.height);
  const isLegible = (km) => {
    const radius = km * pointsPerKm(camera);
    return radius >= SMALLEST_RING && radius <= largest;
  };
  return RING_STEPS.map((step) => toKm(step, localUnit()))
    .filter(isLegible)
    .map((km) => ({
      lat: center.lat,
      lng: lngNear(center.lng, camera.lng),
      km,
      label: distanceText(km),
    }));
}

/** Coastline, town names and distance rings from our own server: a map that needs no key. */
export function BundledMap({ view, center, markers, onMarkerPress, onPointPress }) {
  const { t } = useTranslation('map');
  const colors = useColors();
  const rings = useRings(center, view);
  const scenery = useScenery(boundsOf(view.camera, view.size));
  return (
    <View className="absolute inset-0">
      <Suspense fallback={null}>
        <LeafletView
          dom={webView}
          target={view.target}
          size={view.size}
          covered={view.covered}
          colors={colors}
          land={scenery.data?.land}
          towns={scenery.data?.towns}
          rings={rings}
          markers={markers.map((marker) => ({
            ...marker,
            lng: lngNear(marker.lng, view.camera.lng),
          }))}
          onCameraChange={view.onCameraChange}
          onMarkerPress={onMarkerPress}
          onPointPress={onPointPress}
        />
      </Suspense>
      <View
        pointerEvents="none"
        className="absolute right-0 rounded-l-input bg-card px-3"
        style={{ bottom: view.covered.bottom && view.covered.bottom + 2 }}
      >
        <Text variant="caption">{t(scenery.isError ? 'sceneryMissing' : 'credit')}</Text>
      </View>
    </View>
  );
}
