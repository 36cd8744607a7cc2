import { createStore } from 'zustand/vanilla';
import type { Limit, Track } from '@/lib/player';

export interface Playback {
  status: 'stopped' | 'playing' | 'paused';
  /** Null when stopped. */
  track: Track | null;
  title: string;
  positionSec: number;
  limit: Limit | null;
  /** The limit that ended play, until play starts again. */
  reached: Limit | null;
  /** The system would not give up the sound. */
  busy: boolean;
}

/** Apart from its controls, so that any screen can follow it without loading the audio library. */
export const playbackStore = createStore<Playback>(() => ({
  status: 'stopped',
  track: null,
  title: '',
  positionSec: 0,
  limit: null,
  reached: null,
  busy: false,
}));
