import type { SutraId } from '@/data/sutras';
import type { Script, Sutra } from './text';

/** Why a build holds no texts. */
export type Shortfall = 'unreachable' | 'incomplete' | 'altered';

export interface ShelfEntry {
  id: SutraId;
  /** Han characters, without titles and headings. */
  characters: number;
  /** The offset of the end of the body. */
  length: number;
  load: () => Promise<{ default: Sutra }>;
}

/** `spare` is cut from the other script's typeface, for what this script's own lacks. */
export type FaceRole = 'body' | 'bold' | 'spare';

export interface Typeface {
  /** The characters to set in the spare face. */
  borrowed: string;
  /** The characters that neither typeface has, which are left to the system. */
  lacking: string;
  files: () => Record<FaceRole, number>;
}

/** The index that scripts/texts/build.ts writes. It holds no text, only ways to load one. */
export type Shelf =
  | { shortfall: null; entries: ShelfEntry[]; typefaces: Record<Script, Typeface> }
  | { shortfall: Shortfall; entries: [] };
