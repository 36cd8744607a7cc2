export * from './anniversaries';
export * from './catalogue';
export * from './days';
export * from './filters';
