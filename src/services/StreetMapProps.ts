import type { ReactNode } from 'react';
import type { Bounds, Coordinates } from '../domain/visits/geography';

export interface MapMarker {
  /** A map rasterizes `content` once, so different content needs a different key. */
  key: string;
  position: Coordinates;
  /** Centered on `position`. */
  content: ReactNode;
  accessibilityLabel: string;
  zIndex: number;
  onPress?: () => void;
}

export interface StreetMapProps {
  /** The map moves here whenever it receives a new object. In between, the user moves it freely. */
  center: Coordinates;
  markers: MapMarker[];
  route: Coordinates[];
  /** The height at the bottom that other views cover. */
  bottomInset: number;
  /** Reports the visible area at first, and after each move. */
  onBoundsChange: (bounds: Bounds) => void;
}
