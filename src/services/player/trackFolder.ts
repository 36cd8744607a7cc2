import type { Track } from '@/lib/player';

/** `blocked`: the system will not ask again, so only its settings can allow it. */
export type NoAccess = 'unasked' | 'refused' | 'blocked';

/** Where a platform keeps the tracks. */
export interface TrackFolder {
  /** Every file, in any order, without a question to the user. */
  read(): Promise<Track[] | NoAccess>;
  /** The same, after asking the user for what the platform needs. */
  request(): Promise<Track[] | NoAccess>;
  /** Seconds, for a track that was listed without them. */
  measure(track: Track): Promise<number | null>;
  /** What the audio player opens. */
  addressOf(track: Track): string;
}
