export * from './alarm';
export * from './fastDays';
export * from './instant';
export * from './occasions';
export * from './plan';
export * from './settings';
