export * from './errors';
export * from './file';
export * from './mergeEntries';
export * from './mergeSettings';
export * from './sections';
