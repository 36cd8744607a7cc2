export { browseDreams, DREAM_CATEGORIES } from './entries';
export type { DreamCategory, DreamEntry, Omen } from './entries';
export { MAX_QUERY_LENGTH, searchDreams } from './search';
