import { mod } from '../numbers';

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Clockwise from north, from 0 up to 360. */
export function bearingTowards(east: number, north: number): number {
  return mod(toDegrees(Math.atan2(east, north)), 360);
}

/** The short way round: negative to the left, positive to the right. */
export function turnBetween(from: number, to: number): number {
  return 180 - mod(from - to + 180, 360);
}

export function wholeDegrees(heading: number): number {
  return mod(Math.round(heading), 360);
}
