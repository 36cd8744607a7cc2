import type { SutraId } from '@/data/sutras';
import type { Language } from '../language';

export const SCRIPTS = ['Hant', 'Hans'] as const;
export type Script = (typeof SCRIPTS)[number];

/** A stretch of a body, in UTF-16 units, without its end. */
export interface Span {
  start: number;
  end: number;
}

export type BlockKind = 'title' | 'byline' | 'heading' | 'prose' | 'verse';

export interface Block extends Span {
  kind: BlockKind;
}

export interface Sutra {
  id: SutraId;
  /** One block a line. The scripts match character for character, so an offset holds in both. */
  body: Record<Script, string>;
  blocks: Block[];
  /** The syllable of the character at each offset, where the source gives them. */
  pinyin: Record<number, string> | null;
}

/** Divides the phrases of a verse line. */
export const PHRASE_GAP = '\u3000';

/** The ideograph blocks as ranges, which every JavaScript engine reads alike. */
const HAN = /[\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{323af}]/gu;

export function hanCharacters(text: string): { character: string; offset: number }[] {
  return Array.from(text.matchAll(HAN), (match) => ({ character: match[0], offset: match.index }));
}

export function scriptFor(language: Language): Script {
  return language === 'zh-Hans' ? 'Hans' : 'Hant';
}
