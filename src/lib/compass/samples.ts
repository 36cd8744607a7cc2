import { mod } from '../numbers';
import {
  headingFrom,
  headingFromAngles,
  lengthOf,
  tiltFrom,
  tiltFromAngles,
  type Vector,
} from './heading';

/** What any of the sources says at one moment. */
export interface Sample {
  heading: number | null;
  /** Degrees from lying flat; NaN when unknown. */
  tilt: number;
  /** Most browsers do not rate their heading. */
  accuracy: 'good' | 'low' | 'unrated';
}

export const NO_SAMPLE: Sample = { heading: null, tilt: NaN, accuracy: 'unrated' };

/** In µT. The Earth's own field is within this everywhere. */
const UNDISTURBED = { from: 20, to: 70 };
/** On expo-location's scale of 0 to 3, and the error in degrees that iOS allows that grade. */
const LEAST_GRADE = 2;
const MOST_ERROR = 35;

export function sampleFromVectors(acceleration: Vector, magneticField: Vector): Sample {
  const strength = lengthOf(magneticField);
  return {
    heading: headingFrom(acceleration, magneticField),
    tilt: tiltFrom(acceleration),
    accuracy: strength >= UNDISTURBED.from && strength <= UNDISTURBED.to ? 'good' : 'low',
  };
}

/** iOS gives a negative heading when it has none. */
function reported(heading: number): number | null {
  return heading >= 0 && heading <= 360 ? heading % 360 : null;
}

export function sampleFromSystem(
  acceleration: Vector,
  { magHeading, accuracy }: { magHeading: number; accuracy: number },
): Sample {
  return {
    heading: reported(magHeading),
    tilt: tiltFrom(acceleration),
    accuracy: accuracy >= LEAST_GRADE ? 'good' : 'low',
  };
}

export interface BrowserOrientation {
  absolute: boolean;
  alpha: number | null;
  beta: number | null;
  gamma: number | null;
  /** Safari's angles start from wherever the phone lay, so it gives north separately. */
  webkitCompassHeading?: number;
  webkitCompassAccuracy?: number;
}

/** Null for an event that is not tied to north. `pageAngle` is how far the page has rotated. */
export function sampleFromBrowser(event: BrowserOrientation, pageAngle: number): Sample | null {
  const { alpha, beta, gamma, webkitCompassHeading: safari, webkitCompassAccuracy: error } = event;
  if (!event.absolute && safari === undefined) return null;
  const top = safari === undefined ? headingFromAngles(alpha ?? NaN, beta ?? 0) : reported(safari);
  const rate = (degrees: number): Sample['accuracy'] =>
    degrees >= 0 && degrees <= MOST_ERROR ? 'good' : 'low';
  return {
    heading: top === null ? null : mod(top + pageAngle, 360),
    tilt: tiltFromAngles(beta ?? NaN, gamma ?? NaN),
    accuracy: error === undefined ? 'unrated' : rate(error),
  };
}
