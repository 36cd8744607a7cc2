import { createStore, type StoreApi } from 'zustand';
import {
  advance,
  NEW_TRACK,
  NO_SAMPLE,
  wholeDegrees,
  type Condition,
  type Sample,
} from '@/lib/compass';

interface Reading {
  /** Changes every frame, so only the dial's animation follows it. */
  heading: number | null;
  /** The heading in whole degrees, at a pace that can be read. */
  degrees: number | null;
  condition: Condition;
  held: boolean;
}

/** The live reading. It stays outside React, so that each part renders only for what it shows. */
export type Needle = StoreApi<Reading>;

const DEGREES_EVERY_MS = 100;
/** A stalled frame is no evidence of a silent sensor. */
const LONGEST_FRAME_MS = 100;

export function createNeedle(): Needle {
  return createStore<Reading>(() => ({
    heading: null,
    degrees: null,
    condition: 'starting',
    held: false,
  }));
}

/** Smooths by the frame, not by the sample: most sources fall quiet as soon as the phone rests. */
export function driveNeedle(needle: Needle): { feed(sample: Sample): void; stop(): void } {
  let sample = NO_SAMPLE;
  let track = NEW_TRACK;
  let lastFrameAt = Infinity;
  let degreesAt = -Infinity;
  let frame: number | null = requestAnimationFrame(step);

  function publish(now: number): void {
    const shown = needle.getState();
    if (shown.held) return;
    const heading = track.smoothed?.heading ?? null;
    const due = now - degreesAt >= DEGREES_EVERY_MS || track.condition !== shown.condition;
    if (due) degreesAt = now;
    const latest = heading === null ? null : wholeDegrees(heading);
    const degrees = due ? latest : shown.degrees;
    if (heading !== shown.heading || due) {
      needle.setState({ heading, degrees, condition: track.condition });
    }
  }

  function step(now: number): void {
    track = advance(track, sample, Math.min(Math.max(now - lastFrameAt, 0), LONGEST_FRAME_MS));
    lastFrameAt = now;
    const idle = track.condition === 'silent' && track.blindMs === 0;
    frame = idle ? null : requestAnimationFrame(step);
    publish(now);
  }

  return {
    feed: (latest) => {
      sample = latest;
      frame ??= requestAnimationFrame(step);
    },
    stop: () => {
      if (frame !== null) cancelAnimationFrame(frame);
    },
  };
}
