import type { Relation } from '@/lib/fortune/relations';
import type { Theme } from '@/lib/fortune/themes';
import type { Language } from '@/lib/language';
import enBones from './en/bones.json';
import enZodiac from './en/zodiac.json';
import hansBones from './zh-Hans/bones.json';
import hansZodiac from './zh-Hans/zodiac.json';
import hantBones from './zh-Hant/bones.json';
import hantZodiac from './zh-Hant/zodiac.json';

interface BoneText {
  weightQian: number;
  lines: string[];
  text: string;
}

export interface Couplet {
  lines: string[];
  advice: string;
}

interface Voice {
  /** For the yearly summary. */
  passage: string;
  couplets: Couplet[];
}

interface Tone extends Voice {
  /** Its part of the summary's opening sentence. */
  relation: string;
  /** For the tones that can lead with a 六合 beside them. */
  softened?: { passage: string; advice: string };
}

/**
 * Any tone couplet may open for any theme couplet. So in Chinese all end on the rhyme -ang, the two
 * sets share no rhyme word, and none names a season.
 */
export interface ZodiacTexts {
  opening: { start: string; between: string; beforeLast: string; end: string };
  sentenceGap: string;
  tones: Record<Relation, Tone>;
  themes: Record<Theme, Voice>;
}

export const BONE_TEXTS: Record<Language, BoneText[]> = {
  'zh-Hant': hantBones,
  'zh-Hans': hansBones,
  en: enBones,
};

export const ZODIAC_TEXTS: Record<Language, ZodiacTexts> = {
  'zh-Hant': hantZodiac,
  'zh-Hans': hansZodiac,
  en: enZodiac,
};
