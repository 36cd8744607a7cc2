import { InputError } from '../errors';
import type { IsoDate } from './days';

/** What a clock on the wall shows, such as '2024-02-09T23:00'. It has no zone. */
export type WallClock = string;

const WALL_CLOCK = /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):([0-5]\d)(?::[0-5]\d)?$/;

export function wallClockParts(clock: WallClock): { date: IsoDate; hour: number; minute: number } {
  const match = WALL_CLOCK.exec(clock);
  if (!match) throw new InputError('invalid-date');
  return { date: match[1], hour: Number(match[2]), minute: Number(match[3]) };
}
