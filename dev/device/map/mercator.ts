import {
  convertToRadians,
  type Coordinates,
} from '../../../src/domain/visits/geography';

export interface Point {
  x: number;
  y: number;
}

/** Returns Web Mercator coordinates in which the world is 1 wide, and y grows to the south. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: lng / 360,
    y: -Math.asinh(Math.tan(convertToRadians(lat))) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI,
    lng: x * 360,
  };
}
