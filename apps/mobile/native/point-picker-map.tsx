import type { Coordinates } from '@campus/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import type { PointPickerMapProps } from '../src/device/ui-services';
import { useTheme } from '../src/ui/theme';
import { DURATIONS_MS } from '../src/ui/tokens';

const METERS_PER_DEGREE = 111_320;
const VIEWPORT_SPAN_IN_RADII = 3.5;
const CITY_RADIUS_M = 10_000;
const INDONESIA_REGION: Region = { latitude: -2.5, longitude: 118, latitudeDelta: 30, longitudeDelta: 48 };

function toRegion({ lat, lng }: Coordinates, radiusM = CITY_RADIUS_M): Region {
  const delta = (radiusM * VIEWPORT_SPAN_IN_RADII) / METERS_PER_DEGREE;
  return { latitude: lat, longitude: lng, latitudeDelta: delta, longitudeDelta: delta };
}

export function NativePointPickerMap({
  point,
  initialCenter,
  radiusM,
  accessibilityLabel,
  onPick,
}: PointPickerMapProps): ReactNode {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const center = point ?? initialCenter;
  const markerPosition = point && { latitude: point.lat, longitude: point.lng };
  const { lat, lng } = point ?? {};

  // Keeps the circle in view after coordinates or a radius are typed. A point without a circle keeps the zoom.
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const duration = DURATIONS_MS.transition;
    if (radiusM) mapRef.current?.animateToRegion(toRegion({ lat, lng }, radiusM), duration);
    else mapRef.current?.animateCamera({ center: { latitude: lat, longitude: lng } }, { duration });
  }, [lat, lng, radiusM]);

  function handlePick({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onPick({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      initialRegion={center ? toRegion(center, radiusM) : INDONESIA_REGION}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={handlePick}
      // Google Maps reports a tap on a labelled building only through onPoiClick.
      onPoiClick={handlePick}
      style={StyleSheet.absoluteFill}
    >
      {markerPosition && radiusM ? (
        <Circle
          center={markerPosition}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={colors.accent}
          fillColor={`${colors.accent}26`}
        />
      ) : null}
      {markerPosition && (
        <Marker coordinate={markerPosition} pinColor={colors.accent} draggable onDragEnd={handlePick} />
      )}
    </MapView>
  );
}
