const EARTH_RADIUS_M = 6_371_000;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
}

/** `west` is greater than `east` when the area crosses the 180th meridian. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function getCoordinates(
  record: { lat: number | null; lng: number | null } | null | undefined,
): Coordinates | null {
  const { lat = null, lng = null } = record ?? {};
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getBoundsCenter({
  south,
  north,
  west,
  east,
}: Bounds): Coordinates {
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude((west + east) / 2 + (west > east ? 180 : 0)),
  };
}
