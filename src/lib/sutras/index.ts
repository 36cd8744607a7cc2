export type { SutraId } from '@/data/sutras';
export * from './place';
export * from './search';
export * from './shelf';
export * from './text';
export * from './typeset';
