export { browseDreams, countDreams, DREAM_CATEGORIES } from './entries';
export type { DreamCategory, DreamEntry } from './entries';
export { loadSearchIndex, MAX_QUERY_LENGTH, searchDreams } from './search';
