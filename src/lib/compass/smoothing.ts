import { bearingTowards, toRadians } from './angles';

type Arrow = readonly [east: number, north: number];

export interface Smoothed {
  heading: number;
  stages: readonly [Arrow, Arrow];
}

/** Two short stages settle sooner than one long stage that removes as much noise. */
const STAGE_MS = 60;
/** Readings that contradict each other average to a stub, whose direction means nothing. */
const LEAST_AGREEMENT = 0.7;
/** About 0.05°. From here the output is the reading itself, so that it comes to rest. */
const SETTLED = 0.001;

function towards(from: Arrow, to: Arrow, share: number): Arrow {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

/** One step of a low-pass on the sine and cosine, so that 359° and 1° average to 0°. */
export function smooth(last: Smoothed | null, reading: number, elapsedMs: number): Smoothed {
  const arrow: Arrow = [Math.sin(toRadians(reading)), Math.cos(toRadians(reading))];
  if (!last) return { heading: reading, stages: [arrow, arrow] };

  const share = 1 - Math.exp(-elapsedMs / STAGE_MS);
  const first = towards(last.stages[0], arrow, share);
  const stages = [first, towards(last.stages[1], first, share)] as const;
  const [east, north] = stages[1];
  if (Math.hypot(east - arrow[0], north - arrow[1]) < SETTLED) return { heading: reading, stages };
  const agreed = Math.hypot(east, north) >= LEAST_AGREEMENT;
  return { heading: agreed ? bearingTowards(east, north) : last.heading, stages };
}
