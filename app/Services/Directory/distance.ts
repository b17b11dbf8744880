import type {Coordinates} from '../../Models/Device';

const EARTH_DIAMETER_KM = 12_742;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** In a straight line over the globe. */
export function kilometresBetween(a: Coordinates, b: Coordinates): number {
  const cos = (degrees: number): number =>
    Math.cos(degrees * RADIANS_PER_DEGREE);
  const haversine = (degrees: number): number => (1 - cos(degrees)) / 2;
  const chord =
    haversine(a.lat - b.lat) +
    cos(a.lat) * cos(b.lat) * haversine(a.lng - b.lng);
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(chord));
}
