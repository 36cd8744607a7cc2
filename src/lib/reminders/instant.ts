import { Info } from 'luxon';
import type { WallClock } from '../calendar';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/**
 * The first instant, in milliseconds, at which a zone's clocks show a time or have jumped past it:
 * a repeated time comes once, and a skipped one as the gap ends. Luxon's own reading of a repeated
 * time depends on the season in which it is asked.
 */
export function instantOf(clock: WallClock, zoneName: string): number {
  const zone = Info.normalizeZone(zoneName);
  const offsetAt = (instant: number): number => zone.offset(instant) * MINUTE_MS;
  const shown = Date.parse(`${clock}Z`);
  const before = offsetAt(shown - DAY_MS);
  const after = offsetAt(shown + DAY_MS);
  let instant = shown - Math.max(before, after);
  if (before === after) return instant;
  while (instant + offsetAt(instant) < shown) instant += MINUTE_MS;
  return instant;
}
