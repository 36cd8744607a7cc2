import { mod } from '../numbers';
import { bearingTowards, toDegrees, toRadians } from './angles';

/** Android's axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The sine of about 1°. Two directions closer than that span no plane worth trusting. */
const LEAST_SINE = 0.02;

export function lengthOf({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

function unit(vector: Vector): Vector {
  const length = lengthOf(vector);
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}

function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Where the top edge points, from magnetic north, at any tilt. Null if the vectors don't say. */
export function headingFrom(acceleration: Vector, magneticField: Vector): number | null {
  const up = unit(acceleration);
  const east = cross(unit(magneticField), up);
  const north = cross(up, east);
  // Zero and non-finite vectors arrive here as NaN, which fails the comparison too.
  return Math.hypot(east.y, north.y) > LEAST_SINE ? bearingTowards(east.y, north.y) : null;
}

/** The same from the W3C orientation angles. Rolling about the top edge does not move it. */
export function headingFromAngles(alpha: number, beta: number): number | null {
  const reach = Math.cos(toRadians(beta));
  if (!Number.isFinite(alpha) || !(Math.abs(reach) > LEAST_SINE)) return null;
  return mod((reach > 0 ? 0 : 180) - alpha, 360);
}

/** 0° lying face up, 90° upright, 180° face down. */
export function tiltFrom(acceleration: Vector): number {
  return toDegrees(Math.acos(unit(acceleration).z));
}

export function tiltFromAngles(beta: number, gamma: number): number {
  return toDegrees(Math.acos(Math.cos(toRadians(beta)) * Math.cos(toRadians(gamma))));
}
