export * from './cycle';
export * from './days';
export * from './lunar';
export * from './nayin';
export * from './pillars';
export * from './terms';
export * from './typedDate';
export * from './wallClock';
