import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';
import type { Coordinates } from '../domain/visits/geography';
import { useDependencies } from '../hooks/useDependencies';
import type { MapMarker, StreetMapProps } from '../services/StreetMapProps';
import { useAppTheme } from '../theme/useAppTheme';

const INITIAL_SPAN_DEGREES = 0.016;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_LAYOUT_DURATION_MS = 500;

function convertCoordinates({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** A marker that tracks view changes is rasterized continuously, so it tracks only until it is laid out. */
function RasterizedMarker({ marker }: { marker: MapMarker }): ReactNode {
  const { clock } = useDependencies();
  const [isLaidOut, setIsLaidOut] = useState(false);
  useEffect(
    () => clock.setTimeout(() => setIsLaidOut(true), MARKER_LAYOUT_DURATION_MS),
    [clock],
  );
  return (
    <Marker
      coordinate={convertCoordinates(marker.position)}
      anchor={MARKER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={!isLaidOut}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

function GoogleMap({
  center,
  markers,
  route,
  bottomInset,
  onBoundsChange,
}: StreetMapProps): ReactNode {
  const { reportError } = useDependencies();
  const { isDark, tones } = useAppTheme();
  const mapViewRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) {
      mapViewRef.current?.animateCamera({ center: convertCoordinates(center) });
    }
  }, [center, isReady]);

  function reportBounds(): void {
    mapViewRef.current
      ?.getMapBoundaries()
      .then(({ southWest, northEast }) =>
        onBoundsChange({
          south: southWest.latitude,
          north: northEast.latitude,
          west: southWest.longitude,
          east: northEast.longitude,
        }),
      )
      .catch(reportError);
  }

  return (
    <MapView
      ref={mapViewRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialRegion={{
        ...convertCoordinates(center),
        latitudeDelta: INITIAL_SPAN_DEGREES,
        longitudeDelta: INITIAL_SPAN_DEGREES,
      }}
      // The padding keeps Google's logo visible. Android has no map to apply it to before `onMapReady`.
      mapPadding={
        isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined
      }
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => {
        setIsReady(true);
        reportBounds();
      }}
      onRegionChangeComplete={reportBounds}
    >
      {route.length > 1 && (
        <Polyline
          coordinates={route.map(convertCoordinates)}
          strokeColor={tones.primary.accent}
          strokeWidth={4}
        />
      )}
      {markers.map(marker => (
        <RasterizedMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

/** The map's color scheme and its markers are fixed when they mount, so a new theme mounts a new map. */
export function NativeStreetMap(props: StreetMapProps): ReactNode {
  return <GoogleMap key={String(useAppTheme().isDark)} {...props} />;
}
