import { DREAMS } from '@/data/dreams';
import { type Language, LANGUAGES } from '@/lib/language';

type Omen = 'good' | 'bad' | 'neutral';
export type DreamCategory = keyof typeof DREAMS;

export interface DreamEntry {
  id: number;
  category: DreamCategory;
  omen: Omen;
  keyword: string;
  /** `a+b` stands for both parts, anywhere in one sentence. */
  synonyms: string[];
  meaning: string;
}

type DreamText = Pick<DreamEntry, 'keyword' | 'synonyms' | 'meaning'>;

/** An entry in all of its languages. */
export type Dream = Omit<DreamEntry, keyof DreamText> & Record<Language, DreamText>;

export const DREAM_CATEGORIES = Object.keys(DREAMS) as DreamCategory[];

export const ALL_DREAMS: readonly Dream[] = DREAM_CATEGORIES.flatMap((category) =>
  DREAMS[category].map((dream) => ({ ...dream, category, omen: dream.omen as Omen })),
);

/** Its keywords and synonyms in every language. */
export function wordingsOf(dream: Dream): Set<string> {
  const texts = LANGUAGES.map((language) => dream[language]);
  return new Set(texts.flatMap(({ keyword, synonyms }) => [keyword, ...synonyms]));
}

export function entryIn(dream: Dream, language: Language): DreamEntry {
  return { id: dream.id, category: dream.category, omen: dream.omen, ...dream[language] };
}

export function browseDreams(category: DreamCategory, language: Language): DreamEntry[] {
  return ALL_DREAMS.filter((dream) => dream.category === category).map((dream) =>
    entryIn(dream, language),
  );
}

export function countDreams(category: DreamCategory): number {
  return DREAMS[category].length;
}
