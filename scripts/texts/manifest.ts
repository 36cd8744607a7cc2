import type { Script, SutraId } from '@/lib/sutras';
import manifest from './manifest.json';

interface Correction {
  line: number;
  from: string;
  to: string;
  /** How often `from` occurs on the line. */
  count: number;
  /** Another copy reads so; the sense asks for it; markup or punctuation; line breaks alone. */
  basis: 'witness' | 'conjecture' | 'cleanup' | 'layout';
}

export interface SourceFile {
  name: string;
  /** The GitHub repository. */
  origin: string;
  licence: string;
  url: string;
  sha256: string;
  /** Line numbers from 1, both ends included. */
  body: { from: number; to: number };
  corrections: Correction[];
}

/** Pinyin formats count phrases from 1, one to a full stop. */
export type Layout =
  | { format: 'lines' }
  | { format: 'wrapped-chapters' }
  | { format: 'pinyin-prose'; paragraphsAt: number[] }
  | { format: 'pinyin-verse'; runOn: number[] };

export interface SourceText {
  id: SutraId;
  /** Lines of the title and of the translator's credit, in Traditional characters. */
  title: string[];
  byline: string[];
  /** The script of the files. */
  script: Script;
  layout: Layout;
  /** Counted from the sources independently of this code, for the check of the built texts. */
  expected: { characters: number; sections: number; opening: string; closing: string };
  files: SourceFile[];
}

export const MANIFEST = manifest as SourceText[];
