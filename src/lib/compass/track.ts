import type { Sample } from './samples';
import { smooth, type Smoothed } from './smoothing';

/** With the first three there is no heading. */
export type Condition = 'starting' | 'silent' | 'upright' | Sample['accuracy'];

export interface Track {
  condition: Condition;
  smoothed: Smoothed | null;
  /** How long the samples have been of no use. */
  blindMs: number;
  /** How much longer the calibration hint stays, so that it does not blink. */
  doubtMs: number;
}

export const NEW_TRACK: Track = { condition: 'starting', smoothed: null, blindMs: 0, doubtMs: 0 };

const UPRIGHT_TILT = { enter: 70, leave: 65 };
/** A jolt or a stray bad sample is over sooner than this. */
const PATIENCE_MS = { upright: 250, silent: 2000 };
const DOUBT_MS = 1000;

/** Moves the compass on by one frame, in which `sample` is the latest that the source has given. */
export function advance(track: Track, sample: Sample, elapsedMs: number): Track {
  const upright = sample.tilt > UPRIGHT_TILT[track.condition === 'upright' ? 'leave' : 'enter'];
  if (upright || sample.heading === null) {
    const condition = upright ? 'upright' : 'silent';
    const blindMs = track.condition === condition ? 0 : track.blindMs + elapsedMs;
    return blindMs < PATIENCE_MS[condition] ? { ...track, blindMs } : { ...NEW_TRACK, condition };
  }
  const doubtMs = sample.accuracy === 'low' ? DOUBT_MS : Math.max(0, track.doubtMs - elapsedMs);
  return {
    condition: doubtMs > 0 ? 'low' : sample.accuracy,
    smoothed: smooth(track.smoothed, sample.heading, elapsedMs),
    blindMs: 0,
    doubtMs,
  };
}
