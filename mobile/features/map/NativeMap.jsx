import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useColors } from '#mobile/hooks/useColors';
import { boundsOf, wrapLng, zoomShowing } from './camera';
import { anchorOf, frameOf, stacking } from './marker-frames';
import { MarkerFace } from './MarkerFace';
import { useMountedMarkers } from './useMountedMarkers';

const DRAWING_MS = 600;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: wrapLng(lng) });
const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

// Padding keeps the map's own credit clear of the tab bar. Being even, it leaves the middle as it is.
const paddingOf = ({ bottom }) => ({ top: bottom, bottom, left: 0, right: 0 });

function regionOf(camera, { size, covered }) {
  const { west, south, east, north } = boundsOf(camera, size, paddingOf(covered));
  return {
    ...toCoordinate(camera),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, 359),
  };
}

function NativeMarker({ marker, onPress, onDrop }) {
  const colors = useColors();
  const frame = frameOf(marker);
  // Android copies a marker's view into a bitmap on every frame for as long as it is tracked.
  const look = JSON.stringify([
    marker.icon,
    marker.count,
    marker.inCircle,
    marker.selected,
    colors.card,
  ]);
  const [drawnLook, setDrawnLook] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setDrawnLook, DRAWING_MS, look);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <Marker
      stopPropagation
      coordinate={toCoordinate(marker)}
      anchor={anchorOf(frame)}
      centerOffset={{ x: frame.right, y: frame.down }}
      zIndex={stacking[marker.kind]}
      draggable={marker.kind === 'drop'}
      tracksViewChanges={look !== drawnLook}
      accessibilityRole={marker.kind === 'centre' ? 'image' : 'button'}
      accessibilityLabel={marker.label}
      onPress={() => onPress?.(marker.id)}
      onDragEnd={({ nativeEvent }) => onDrop(toPoint(nativeEvent.coordinate))}
    >
      <MarkerFace marker={marker} colors={colors} />
    </Marker>
  );
}

function MountedMap({ view, markers, onMarkerPress, onPointPress }) {
  const { size, covered, target, camera, onCameraChange } = view;
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  const [initialRegion] = useState(() => regionOf(camera, { size, covered }));
  const shownTarget = useRef(target);

  useEffect(() => {
    if (!isReady || shownTarget.current === target) return;
    shownTarget.current = target;
    map.current.animateToRegion(regionOf(target, { size, covered }), 300);
  }, [isReady, target, size, covered]);

  function reportRegion(region) {
    // Android gives a negative width across longitude 180.
    const lngSpan = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
    if (lngSpan > 0) onCameraChange({ ...toPoint(region), zoom: zoomShowing(lngSpan, size.width) });
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={useColorScheme() === 'dark' ? 'dark' : 'light'}
      // Android throws if it is padded before it is ready.
      mapPadding={isReady ? paddingOf(covered) : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={reportRegion}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPointPress(toPoint(nativeEvent.coordinate));
      }}
    >
      {markers.map((marker) => (
        <NativeMarker
          key={marker.key}
          marker={marker}
          onPress={onMarkerPress}
          onDrop={onPointPress}
        />
      ))}
    </MapView>
  );
}

export function NativeMap({ markers, ...props }) {
  const { ordered, mapKey } = useMountedMarkers(markers);
  return <MountedMap key={mapKey} markers={ordered} {...props} />;
}
