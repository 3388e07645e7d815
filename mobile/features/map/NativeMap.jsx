import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useColors } from '#mobile/hooks/useColors';
import { boundsOf, wrapLng, zoomShowing } from './camera';
import { anchorOf, MARKER_SIZE, MarkerFace } from './MarkerFace';

const DRAWING_MS = 600;
const stacking = { centre: 0, result: 1, drop: 2 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: wrapLng(lng) });
const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

function regionOf(camera, size) {
  const { west, south, east, north } = boundsOf(camera, size);
  return {
    ...toCoordinate(camera),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, 359),
  };
}

function NativeMarker({ marker, onPress, onDrop }) {
  const colors = useColors();
  const anchor = anchorOf(marker);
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
      anchor={anchor}
      centerOffset={{ x: 0, y: (0.5 - anchor.y) * MARKER_SIZE }}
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

export function NativeMap({ view, markers, onMarkerPress, onPointPress }) {
  const { size, target, onCameraChange } = view;
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  const [initialRegion] = useState(() => regionOf(target, size));
  const shownTarget = useRef(target);

  useEffect(() => {
    if (!isReady || shownTarget.current === target) return;
    shownTarget.current = target;
    map.current.animateToRegion(regionOf(target, size), 300);
  }, [isReady, target, size]);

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
          key={marker.id}
          marker={marker}
          onPress={onMarkerPress}
          onDrop={onPointPress}
        />
      ))}
    </MapView>
  );
}
