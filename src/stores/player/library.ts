import { createStore } from 'zustand/vanilla';
import { sortFolder, wholeSeconds, type Queue, type Track } from '@/lib/player';
import { onResume } from '@/services/clock';
import { folder } from '@/services/player/folder';
import { allowBackgroundPlay } from '@/services/player/speaker';
import type { NoAccess } from '@/services/player/trackFolder';
import { playerStore, remember } from './preferences';

export interface Library extends Queue {
  status: 'loading' | 'ready' | 'failed' | NoAccess;
  /** The names of files that are not MP3s. */
  others: string[];
  /** Lengths learnt after the listing, by path. */
  durations: Record<string, number>;
  /** The names of files that would not play, until the notice is dismissed. */
  skipped: string[];
}

export const libraryStore = createStore<Library>(() => ({
  status: 'loading',
  tracks: [],
  others: [],
  durations: {},
  unplayable: new Set(),
  skipped: [],
}));

const { getState, setState } = libraryStore;
const measured = new WeakSet<Track>();

async function show(listing: Promise<Track[] | NoAccess>): Promise<void> {
  try {
    const [found] = await Promise.all([listing, allowBackgroundPlay(), playerStore.load()]);
    if (typeof found !== 'string') {
      setState({ status: 'ready', ...sortFolder(found) });
      remember('trackCount', getState().tracks.length);
    } else if (found !== 'unasked' || !['refused', 'blocked'].includes(getState().status)) {
      // Only a request tells of a refusal, so a later look must not forget it.
      setState({ status: found, tracks: [], others: [] });
    }
  } catch {
    setState({ status: 'failed' });
  }
}

export function readFolder(): void {
  void show(folder.read());
}

/** Reads it now and on each return to the app, since files and permissions change outside it. */
export function followFolder(): () => void {
  readFolder();
  return onResume(readFolder);
}

/** Asks for the permission or, in a browser, for files. Those that failed get another chance. */
export function requestFolder(): void {
  forgetFailures();
  void show(folder.request());
}

export function durationOf({ durations }: Library, track: Track): number | null {
  return durations[track.path] ?? track.durationSec;
}

export function noteDuration(track: Track, seconds: number | null): void {
  if (!seconds || wholeSeconds(seconds) === durationOf(getState(), track)) return;
  setState({ durations: { ...getState().durations, [track.path]: wholeSeconds(seconds) } });
}

/** Called as a row comes into view, so a large folder is listed without opening its files. */
export async function measure(track: Track): Promise<void> {
  if (measured.has(track)) return;
  measured.add(track);
  // A file that cannot be read is named when its turn comes.
  noteDuration(track, await folder.measure(track).catch(() => null));
}

export function noteUnplayable({ path, name }: Track): void {
  setState(({ unplayable, skipped }) => ({
    unplayable: new Set(unplayable).add(path),
    skipped: skipped.includes(name) ? skipped : [...skipped, name],
  }));
}

export function forgetFailure({ path, name }: Track): void {
  const unplayable = new Set(getState().unplayable);
  if (!unplayable.delete(path)) return;
  setState({ unplayable, skipped: getState().skipped.filter((other) => other !== name) });
}

export function forgetFailures(): void {
  setState({ unplayable: new Set(), skipped: [] });
}

export function dismissSkipped(): void {
  setState({ skipped: [] });
}
