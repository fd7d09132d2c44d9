import { clamp } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { PanResponder, Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Polyline } from 'react-native-svg';
import { IconButton } from '../../../src/components/ui/IconButton';
import {
  wrapLongitude,
  type Coordinates,
} from '../../../src/domain/visits/geography';
import type { StreetMapProps } from '../../../src/services/StreetMapProps';
import { useAppTheme } from '../../../src/theme/useAppTheme';
import { projectCoordinates, unprojectPoint, type Point } from './mercator';
import { StreetGrid } from './StreetGrid';

const TILE_SIZE = 256;
const ZOOM = { min: 3, initial: 15, max: 18 };
const DRAG_THRESHOLD = 4;
const NO_DRAG = { x: 0, y: 0 };

/** A drawn street grid that pans and zooms, with markers and the route at their true positions. */
export function FakeStreetMap({
  center,
  markers,
  route,
  bottomInset,
  onBoundsChange,
}: StreetMapProps): ReactNode {
  const { tones } = useAppTheme();
  const [{ width, height }, setSize] = useState({ width: 390, height: 740 });
  const [camera, setCamera] = useState(projectCoordinates(center));
  const [zoom, setZoom] = useState(ZOOM.initial);
  const [drag, setDrag] = useState(NO_DRAG);
  const scale = TILE_SIZE * 2 ** zoom;
  const centerX = width / 2;
  const centerY = (height - bottomInset) / 2;

  useEffect(() => setCamera(projectCoordinates(center)), [center]);
  useEffect(() => {
    const northWest = unprojectPoint({
      x: camera.x - centerX / scale,
      y: camera.y - centerY / scale,
    });
    const southEast = unprojectPoint({
      x: camera.x + centerX / scale,
      y: camera.y + centerY / scale,
    });
    onBoundsChange({
      south: southEast.lat,
      north: northWest.lat,
      west: wrapLongitude(northWest.lng),
      east: wrapLongitude(southEast.lng),
    });
  }, [camera, centerX, centerY, scale, onBoundsChange]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
          Math.hypot(dx, dy) > DRAG_THRESHOLD,
        onPanResponderMove: (_event, { dx, dy }) => setDrag({ x: dx, y: dy }),
        onPanResponderEnd(_event, { dx, dy }) {
          setDrag(NO_DRAG);
          setCamera(({ x, y }) => ({ x: x - dx / scale, y: y - dy / scale }));
        },
      }),
    [scale],
  );

  const offset = { x: camera.x * scale - drag.x, y: camera.y * scale - drag.y };
  function getViewPoint(position: Coordinates): Point {
    const { x, y } = projectCoordinates(position);
    return {
      x: x * scale - offset.x + centerX,
      y: y * scale - offset.y + centerY,
    };
  }

  function changeZoom(step: number): void {
    setZoom(clamp(zoom + step, ZOOM.min, ZOOM.max));
  }

  return (
    <View
      {...panHandlers}
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${centerX} ${centerY})`}>
          <StreetGrid offset={offset} />
        </G>
        <Polyline
          testID="route"
          points={route
            .map(getViewPoint)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={tones.primary.accent}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
      {markers.map(
        ({ key, position, content, accessibilityLabel, zIndex, onPress }) => {
          const { x, y } = getViewPoint(position);
          return (
            <Pressable
              key={key}
              role={onPress ? 'button' : 'img'}
              aria-label={accessibilityLabel}
              onPress={onPress}
              style={[
                styles.marker,
                !onPress && styles.inertMarker,
                { left: x, top: y, zIndex },
              ]}
            >
              {content}
            </Pressable>
          );
        },
      )}
      <View style={styles.zoomButtons}>
        <IconButton
          isOutlined
          icon="add"
          accessibilityLabel="Zoom in"
          onPress={() => changeZoom(1)}
        />
        <IconButton
          isOutlined
          icon="remove"
          accessibilityLabel="Zoom out"
          onPress={() => changeZoom(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  marker: {
    position: 'absolute',
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
  },
  inertMarker: { pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', top: 72, right: 16, zIndex: 10, gap: 4 },
});
