import type { Language } from '@/lib/language';
import en from './en/meanings.json';
import hans from './zh-Hans/meanings.json';
import hant from './zh-Hant/meanings.json';

export type Meanings = typeof hant;

/** Each almanac term in plain words. */
export const MEANINGS: Record<Language, Meanings> = { 'zh-Hant': hant, 'zh-Hans': hans, en };
