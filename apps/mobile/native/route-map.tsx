import { SECOND_MS, type Coordinates } from '@campus/domain';
import { Fragment, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';
import type { RouteMapProps } from '../src/device/run-services';
import { ROUTE_STYLE } from '../src/features/runs/route-style';
import { useTheme } from '../src/ui/theme';
import { DURATIONS_MS, RADII } from '../src/ui/tokens';

const FOLLOW_SPAN = { latitudeDelta: 0.006, longitudeDelta: 0.006 };
/** How long the map stays where the user dragged it before it follows the runner again. */
const FOLLOW_DELAY_MS = 8 * SECOND_MS;
const GOOGLE_MUTED_STYLE = [
  { stylers: [{ saturation: -70 }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function RouteMarker({ point, color }: { point: Coordinates; color: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Marker coordinate={toLatLng(point)} anchor={{ x: 0.5, y: 0.5 }}>
      <View style={[styles.marker, { backgroundColor: color, borderColor: colors.surface }]} />
    </Marker>
  );
}

export function NativeRouteMap({ segments, position, isInteractive, insets }: RouteMapProps): ReactNode {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const draggedAtMsRef = useRef(0);
  const isShowingWholeRouteRef = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const [height, setHeight] = useState(0);
  const lines = useMemo(() => segments.map((segment) => segment.map(toLatLng)), [segments]);
  const startPoint = segments[0]?.[0];
  const endPoint = position ?? segments.at(-1)?.at(-1);

  useEffect(() => {
    // Google Maps cannot fit bounds before it has a size.
    if (!isMapReady || height === 0) return;
    if (!position) {
      const { padding } = ROUTE_STYLE;
      const edgePadding = { top: padding, right: padding, bottom: padding, left: padding };
      mapRef.current?.fitToCoordinates(lines.flat(), { edgePadding, animated: false });
    } else if (isShowingWholeRouteRef.current) {
      mapRef.current?.animateToRegion({ ...toLatLng(position), ...FOLLOW_SPAN }, DURATIONS_MS.transition);
    } else if (Date.now() - draggedAtMsRef.current > FOLLOW_DELAY_MS) {
      mapRef.current?.animateCamera({ center: toLatLng(position) }, { duration: DURATIONS_MS.transition });
    }
    isShowingWholeRouteRef.current = !position;
  }, [isMapReady, height, lines, position]);

  if (!endPoint) return null;
  return (
    <MapView
      ref={mapRef}
      initialRegion={{ ...toLatLng(endPoint), ...FOLLOW_SPAN }}
      mapPadding={{ top: 0, right: 0, bottom: 0, left: 0, ...insets }}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={isDark ? undefined : GOOGLE_MUTED_STYLE}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsPointsOfInterests={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onPanDrag={() => {
        draggedAtMsRef.current = Date.now();
      }}
      style={StyleSheet.absoluteFill}
    >
      {lines.map((line, index) => (
        <Fragment key={index}>
          <Polyline coordinates={line} strokeColor={colors.surface} strokeWidth={ROUTE_STYLE.outlineWidth} />
          <Polyline
            coordinates={line}
            strokeColor={colors.accent}
            strokeWidth={ROUTE_STYLE.lineWidth}
            zIndex={2}
          />
        </Fragment>
      ))}
      {startPoint && <RouteMarker point={startPoint} color={colors.success} />}
      <RouteMarker point={endPoint} color={colors.accent} />
    </MapView>
  );
}

const styles = StyleSheet.create({
  marker: {
    padding: ROUTE_STYLE.markerRadius,
    borderWidth: ROUTE_STYLE.markerBorderWidth,
    borderRadius: RADII.full,
  },
});
