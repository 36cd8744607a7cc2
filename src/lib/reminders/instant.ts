import { Info } from 'luxon';
import type { WallClock } from '../calendar';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const WEEK_MS = 7 * DAY_MS;

/**
 * Finds the first instant, in milliseconds, at which a zone's clocks show a time or have jumped past
 * it: a repeated time comes once, and a skipped one as the gap ends. Luxon's own reading of a
 * repeated time depends on the season in which it is asked.
 */
export function instantsIn(zoneName: string): (clock: WallClock) => number {
  const zone = Info.normalizeZone(zoneName);
  const offsetAt = (instant: number): number => zone.offset(instant) * MINUTE_MS;
  const shownAt = (instant: number): number => instant + offsetAt(instant);

  // Asking Intl is the slow part of planning, so it is asked once for each week.
  const weeklyOffsets: Record<number, number> = {};
  const offsetOfWeek = (week: number): number => (weeklyOffsets[week] ??= offsetAt(week * WEEK_MS));

  return (clock) => {
    const shown = Date.parse(`${clock}Z`);
    const before = offsetOfWeek(Math.floor((shown - DAY_MS) / WEEK_MS));
    const after = offsetOfWeek(Math.ceil((shown + DAY_MS) / WEEK_MS));
    if (before === after || shownAt(shown - before) === shown) return shown - before;
    let instant = shown - after;
    while (shownAt(instant) < shown) instant += MINUTE_MS;
    return instant;
  };
}
