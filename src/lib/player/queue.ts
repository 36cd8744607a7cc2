import { mod } from '../numbers';
import type { Limit } from './limit';
import { inPlayingOrder, type Track } from './tracks';

export type Repeat = 'off' | 'all' | 'one';

export interface Queue {
  tracks: readonly Track[];
  /** The paths that failed. Each is passed over from then on, so a bad folder cannot loop. */
  unplayable: ReadonlySet<string>;
}

export interface Move {
  step: 1 | -1;
  /** Whether one end of the list leads on to the other. */
  wraps: boolean;
}

/** The nearest playable track. One that has left the folder still has its place in the order. */
export function neighbour({ tracks, unplayable }: Queue, from: Track, move: Move): Track | null {
  const isStart = ({ path }: Track): boolean => path === from.path;
  const order = tracks.some(isStart) ? tracks : inPlayingOrder([...tracks, from]);
  const start = order.findIndex(isStart);
  for (let distance = 1; distance <= tracks.length; distance += 1) {
    const place = start + distance * move.step;
    const track: Track | undefined = order[move.wraps ? mod(place, order.length) : place];
    if (track && !unplayable.has(track.path)) return track;
  }
  return null;
}

/** How play moves on by itself. A number of plays is reached even if the list is shorter. */
export function onward(repeat: Repeat, limit: Limit | null): Move {
  return { step: 1, wraps: repeat !== 'off' || limit?.unit === 'plays' };
}

/** Where play starts from rest: the track heard last, or else the first that can be played. */
export function openingTrack({ tracks, unplayable }: Queue, lastName: string | null): Track | null {
  const playable = tracks.filter(({ path }) => !unplayable.has(path));
  return playable.find(({ name }) => name === lastName) ?? playable[0] ?? null;
}
