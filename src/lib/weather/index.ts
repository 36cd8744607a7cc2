export * from './cities';
export * from './sun';
