import { BONE_TEXTS } from '@/data/fortune/texts';
import type { Language } from '../language';
import { LIGHTEST_QIAN } from './boneWeight';

export interface BoneWeightEntry {
  weightQian: number;
  text: string;
  /** Four lines, with a line feed between them. */
  verse: string;
}

export function boneEntry(weightQian: number, language: Language): BoneWeightEntry {
  const { text, lines } = BONE_TEXTS[language][weightQian - LIGHTEST_QIAN];
  return { weightQian, text, verse: lines.join('\n') };
}

export function boneTable(language: Language = 'zh-Hant'): BoneWeightEntry[] {
  return BONE_TEXTS[language].map(({ weightQian }) => boneEntry(weightQian, language));
}
