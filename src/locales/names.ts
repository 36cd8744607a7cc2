import type { Language } from '@/lib/language';
import enNames from './en/names.json';
import enTerms from './en/terms.json';
import hansNames from './zh-Hans/names.json';
import hansTerms from './zh-Hans/terms.json';
import hantNames from './zh-Hant/names.json';
import hantTerms from './zh-Hant/terms.json';

export type Names = typeof hantNames & typeof hantTerms;

/** What each language calls the engine's values. */
export const NAMES: Record<Language, Names> = {
  'zh-Hant': { ...hantNames, ...hantTerms },
  'zh-Hans': { ...hansNames, ...hansTerms },
  en: { ...enNames, ...enTerms },
};
