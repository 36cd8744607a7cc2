import type { Sample } from '@/lib/compass';

/** With these there is no compass to read. */
export const BLOCKING_OBSTACLES = ['unavailable', 'askMotion', 'motionRefused'] as const;

/** With the others, the accelerometer and magnetometer take the orientation source's place. */
export type Obstacle =
  (typeof BLOCKING_OBSTACLES)[number] | 'askLocation' | 'locationRefused' | 'orientationFailed';

export interface CompassListener {
  onSample(sample: Sample): void;
  /** Null once nothing stands in the chosen source's way. */
  onObstacle(obstacle: Obstacle | null): void;
}

export type Stop = () => void;
